import type { EditorKey } from '../../src/services/editor';
import { FIELD_TYPES, type FieldType } from '../stand-ins/field-types';
import type {
  FieldContent,
  HostEditor,
  HostField,
} from '../stand-ins/host-editor';

export interface TestFieldOptions
  extends Partial<
    Pick<
      HostField,
      'attributes' | 'customAction' | 'contentMimeTypes' | 'reportsText'
    >
  > {
  type?: FieldType;
  /** The cursor starts at its end. */
  text?: string;
}

/** A host field in memory that records what the keyboard sent to it. */
export function createTestField(
  editor: HostEditor,
  { type = 'chat', text = '', ...overrides }: TestFieldOptions,
) {
  let content: FieldContent = { text, start: text.length, end: text.length };
  const actionIds: number[] = [];
  const keyEvents: EditorKey[] = [];
  const images: string[] = [];

  const field: HostField = {
    attributes: FIELD_TYPES[type],
    reportsText: type !== 'terminal',
    getContent: () => content,
    setContent: next => {
      content = next;
    },
    onAction: actionId => actionIds.push(actionId),
    onKey: key => keyEvents.push(key),
    onImage: dataUri => images.push(dataUri),
    ...overrides,
  };

  /** An edit by the host app. */
  function setText(
    nextText: string,
    start = nextText.length,
    end = start,
  ): void {
    content = { text: nextText, start, end };
    editor.reportSelection();
  }

  return {
    ...field,
    actionIds,
    keyEvents,
    images,
    setText,
    getText: () => content.text,
    /** A tap or a selection by the user in the host app. */
    select: (start: number, end = start) => setText(content.text, start, end),
  };
}
