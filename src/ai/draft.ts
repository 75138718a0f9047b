import type { PanelEditor } from '../editor/types';
import type { SurroundingText } from '../services/editor';
import { AiError } from './failure';
import { fitsLimit, MAX_REQUEST_LENGTH } from './text-limit';

/** The host text that an AI action reads and may replace. */
export interface Draft {
  text: string;
  /** The text beside a selection in a field over the limit. Null when `text` is the whole field. */
  context: { before: string; after: string } | null;
}

export type DraftStatus = 'unchanged' | 'edited' | 'cleared';

/** In UTF-16 units: more than any text within the limit. */
const READ_LENGTH = 2 * MAX_REQUEST_LENGTH + 1;
const CONTEXT_LENGTH = 200;

function joinText({ before, selected, after }: SurroundingText): string {
  return before + selected + after;
}

/** Null when the host reports no text or the read fails. */
function readField(editor: PanelEditor, maxLength: number) {
  return editor.readHostText(maxLength).catch(() => null);
}

/** Reads the whole field, or the selection in a field over the limit. Rejects with an `AiError`. */
export async function readDraft(editor: PanelEditor): Promise<Draft> {
  const field = await readField(editor, READ_LENGTH);
  if (field === null) {
    throw new AiError('unreadableField');
  }
  const text = joinText(field);
  if (text.trim() === '') {
    throw new AiError('emptyField');
  }
  if (fitsLimit(text)) {
    return { text, context: null };
  }
  if (field.selected.trim() === '' || !fitsLimit(field.selected)) {
    throw new AiError('selectionRequired');
  }
  return {
    text: field.selected,
    context: {
      before: field.before.slice(-CONTEXT_LENGTH),
      after: field.after.slice(0, CONTEXT_LENGTH),
    },
  };
}

/** The part of `field` that holds `draft`, or null when the field no longer holds it. */
function locateDraft(
  { text, context }: Draft,
  field: SurroundingText,
): SurroundingText | null {
  if (context === null) {
    return joinText(field) === text ? field : null;
  }
  const endsAtCursor =
    (field.before + field.selected).endsWith(context.before + text) &&
    field.after.startsWith(context.after);
  if (endsAtCursor && field.selected === text) {
    return { before: '', selected: text, after: '' };
  }
  return endsAtCursor && field.selected === ''
    ? { before: text, selected: '', after: '' }
    : null;
}

function readAroundDraft(editor: PanelEditor, draft: Draft) {
  return readField(editor, draft.text.length + READ_LENGTH);
}

export async function getDraftStatus(
  editor: PanelEditor,
  draft: Draft,
): Promise<DraftStatus> {
  const field = await readAroundDraft(editor, draft);
  if (field === null) {
    return 'edited';
  }
  if (locateDraft(draft, field) !== null) {
    return 'unchanged';
  }
  return joinText(field).trim() === '' ? 'cleared' : 'edited';
}

/** Surrounds `output` with the outer whitespace of `draft`, which the server trims. */
export function restoreWhitespace({ text }: Draft, output: string): string {
  const leading = text.slice(0, text.length - text.trimStart().length);
  const trailing = text.slice(text.trimEnd().length);
  return leading + output.trim() + trailing;
}

/**
 * Replaces `draft` with `text` if the field still holds it. Never rejects. `isCurrent` is called
 * after the read, because another field with equal text may have taken focus meanwhile.
 */
export async function replaceDraft(
  editor: PanelEditor,
  draft: Draft,
  text: string,
  isCurrent: () => boolean,
): Promise<boolean> {
  const field = await readAroundDraft(editor, draft);
  const expected = field && locateDraft(draft, field);
  return (
    expected !== null &&
    isCurrent() &&
    editor.replaceHostText(expected, text).catch(() => false)
  );
}
