import { findOverrideErrors } from './spec-overrides';

const SPEC = `
  public abstract void readText(double editorId, Promise promise);
  public abstract @Nullable WritableMap getInfo();
`;
const READ_TEXT =
  'override fun readText(editorId: Double, promise: Promise) {}';
const GET_INFO = 'override fun getInfo(): WritableMap? = null';

test('accepts a module that overrides every method', () => {
  expect(findOverrideErrors(SPEC, `${READ_TEXT}\n${GET_INFO}`)).toEqual([]);
});

test('accepts parameters on several lines and lifecycle overrides', () => {
  const module = `${GET_INFO}
    override fun invalidate() {}
    override fun readText(
      editorId: Double,
      promise: Promise,
    ) {}`;

  expect(findOverrideErrors(SPEC, module)).toEqual([]);
});

test('reports a missing method', () => {
  expect(findOverrideErrors(SPEC, READ_TEXT)).toEqual([
    'missing override getInfo(): WritableMap?',
  ]);
});

test('reports a method that the spec no longer has', () => {
  const module = `${READ_TEXT}\n${GET_INFO}\noverride fun reset() {}`;

  expect(findOverrideErrors(SPEC, module)).toEqual([
    'reset(): Unit overrides nothing',
  ]);
});

test.each([
  ['a parameter of another type', READ_TEXT.replace('Double', 'Int')],
  ['an expression body for a void method', READ_TEXT.replace('{}', '= post()')],
])('reports %s', (_case, readText) => {
  expect(findOverrideErrors(SPEC, `${readText}\n${GET_INFO}`)).toContain(
    'missing override readText(editorId: Double, promise: Promise): Unit',
  );
});

test('reports a spec in which it finds no method', () => {
  expect(findOverrideErrors('', '')).toEqual([
    'the spec has no abstract method',
  ]);
});
