import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

type EditorInfo = {
  editorId: number;
  isRestart: boolean;
  inputType: number;
  imeOptions: number;
  customAction: { id: number; label: string } | null;
  initialSelectionStart: number;
  initialSelectionEnd: number;
  contentMimeTypes: string[];
};

type InfoChange = { info: EditorInfo | null };

type SelectionUpdate = { editorId: number; start: number; end: number };

type SurroundingText = { before: string; selected: string; after: string };

export interface Spec extends TurboModule {
  readonly onInfoChange: CodegenTypes.EventEmitter<InfoChange>;
  readonly onSelectionUpdate: CodegenTypes.EventEmitter<SelectionUpdate>;
  getInfo(): EditorInfo | null;
  readText(
    editorId: number,
    maxLength: number,
  ): Promise<SurroundingText | null>;
  commitText(editorId: number, text: string): void;
  replaceBeforeCursor(
    editorId: number,
    expectedText: string,
    text: string,
    fallbackText: string,
  ): void;
  deleteBeforeCursor(editorId: number, expectedText: string): void;
  replaceAroundCursor(
    editorId: number,
    before: string,
    selected: string,
    after: string,
    text: string,
  ): Promise<boolean>;
  setSelection(editorId: number, start: number, end: number): void;
  sendKey(editorId: number, key: string): void;
  performAction(editorId: number, actionId: number): void;
  pasteSystemClip(editorId: number): void;
}

export const NativeEditor =
  TurboModuleRegistry.getEnforcing<Spec>('KeyglotEditor');
