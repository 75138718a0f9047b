import fc from 'fast-check';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import {
  flushPromises,
  hideTestKeyboards,
  startTestKeyboard,
} from '../../dev/testing/test-keyboard';
import type { FieldContent } from '../../dev/stand-ins/host-editor';

afterEach(hideTestKeyboards);

type TestKeyboard = Awaited<ReturnType<typeof startTestKeyboard>>;
type Field = TestKeyboard['field'];

/** Acts on the keyboard or the host, and returns what the field must hold afterwards. */
type Step = (
  keyboard: TestKeyboard,
  field: Field,
) => FieldContent | Promise<FieldContent>;

function replaceRange(
  { text, start, end }: FieldContent,
  insertedText: string,
  removedLength = 0,
): FieldContent {
  const head = text.slice(0, start - removedLength) + insertedText;
  return { text: head + text.slice(end), start: head.length, end: head.length };
}

function getOffset(text: string, fraction: number): number {
  const graphemes = [...splitGraphemes(text)];
  return graphemes.slice(0, Math.round(fraction * graphemes.length)).join('')
    .length;
}

const fraction = fc.double({ min: 0, max: 1, noNaN: true });

const typeKey = fc.constantFrom('t', 'e', 'h', ',').map(
  (key): Step =>
    ({ keys }, field) => {
      const expected = replaceRange(field.getContent(), key);
      keys.tap(key);
      return expected;
    },
);

const pressBackspace = fc.constant<Step>(({ keys }, field) => {
  const content = field.getContent();
  const graphemes = [...splitGraphemes(content.text.slice(0, content.start))];
  const removedLength =
    content.start === content.end ? graphemes.at(-1)?.length ?? 0 : 0;
  keys.tap('backspace');
  return replaceRange(content, '', removedLength);
});

const dragCursor = fc.constantFrom(-1 as const, 1 as const).map(
  (direction): Step =>
    ({ editor }, field) => {
      const text = field.getText();
      editor.moveCursor(direction);
      return { ...field.getContent(), text };
    },
);

const selectInHost = fc.tuple(fraction, fraction, fc.boolean()).map(
  ([first, second, isRange]): Step =>
    (_keyboard, field) => {
      const start = getOffset(field.getText(), Math.min(first, second));
      const end = getOffset(field.getText(), Math.max(first, second));
      field.select(isRange ? start : end, end);
      return field.getContent();
    },
);

const editInHost = fc.constantFrom('', 'see you ', 'teh', 'x'.repeat(300)).map(
  (text): Step =>
    (_keyboard, field) => {
      field.setText(text);
      return field.getContent();
    },
);

const restartInput = fc.constant<Step>(({ phone }, field) => {
  phone.editor.bindField(field);
  return field.getContent();
});

const deliverUpdates = fc.nat(3).map(
  (count): Step =>
    async ({ phone }, field) => {
      const expected = field.getContent();
      phone.editor.deliverSelectionUpdates(count);
      await flushPromises();
      return expected;
    },
);

const steps = fc.array(
  fc.oneof(
    { arbitrary: typeKey, weight: 6 },
    { arbitrary: pressBackspace, weight: 3 },
    { arbitrary: deliverUpdates, weight: 3 },
    dragCursor,
    selectInHost,
    editInHost,
    restartInput,
  ),
  { minLength: 20, maxLength: 60 },
);

async function runSteps(keyboard: TestKeyboard, sequence: Step[]) {
  const field = keyboard.phone.focusField({ type: 'search' });
  const expected: FieldContent[] = [];
  const actual: FieldContent[] = [];
  for (const step of sequence) {
    const result = step(keyboard, field);
    actual.push(field.getContent());
    expected.push(result instanceof Promise ? await result : result);
  }
  return { field, expected, actual };
}

test('loses and duplicates no text among cursor moves, host edits and late updates', async () => {
  const keyboard = await startTestKeyboard({
    settings: { autoCorrect: false },
  });

  await fc.assert(
    fc.asyncProperty(steps, async sequence => {
      const { expected, actual } = await runSteps(keyboard, sequence);

      expect(actual).toEqual(expected);
    }),
    { seed: 20270110, numRuns: 300 },
  );
});

test('corrects only the typed word after any such history', async () => {
  const keyboard = await startTestKeyboard({ settings: { learning: false } });

  await fc.assert(
    fc.asyncProperty(steps, async sequence => {
      const { field } = await runSteps(keyboard, sequence);
      await keyboard.flushUpdates();
      field.select(field.getText().length);
      await keyboard.type('1 ');
      const text = field.getText();

      await keyboard.type('tomorow ');

      expect(field.getText()).toBe(`${text}tomorrow `);
    }),
    { seed: 20270110, numRuns: 60 },
  );
});
