import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

type Clip = {
  content:
    | { kind: 'text'; text: string; isCut: boolean }
    | { kind: 'image'; uri: string; mimeType: string };
  copiedAt: number;
  isSensitive: boolean;
  isOwn: boolean;
  sourceEditor: { inputType: number; imeOptions: number } | null;
};

export interface Spec extends TurboModule {
  readonly onClipChange: CodegenTypes.EventEmitter<void>;
  readClip(maxTextLength: number): Promise<Clip | null>;
  writeText(text: string): void;
}

export const NativeClipboard =
  TurboModuleRegistry.getEnforcing<Spec>('KeyglotClipboard');
