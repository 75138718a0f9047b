import {
  deletionSchema,
  signInSchema,
  signUpSchema,
  verificationSchema,
} from './form-schemas';

const PASSWORD = 'correct horse';

function getFirstMessage(schema, values) {
  return schema.safeParse(values).error?.issues[0].message;
}

it('trims the address and keeps the spaces of a password', () => {
  expect(
    signInSchema.parse({ email: ' ana@example.com\n', password: ' a b ' }),
  ).toEqual({
    email: 'ana@example.com',
    password: ' a b ',
  });
});

it.each([
  [' ', 'Enter your e-mail address.'],
  ['ana@example', 'Enter an address like name@example.com.'],
  ['ana lopez@example.com', 'Enter an address like name@example.com.'],
  ['ana+chat@bücher.example', undefined],
])('answers the address "%s" with %s', (email, expected) => {
  expect(getFirstMessage(signUpSchema, { email, password: PASSWORD })).toBe(
    expected,
  );
});

it.each([
  [0, 'Enter a password.'],
  [7, 'Use at least 8 characters.'],
  [8, undefined],
  [257, 'Use 256 characters or fewer.'],
])('answers a new password of %i characters with %s', (length, expected) => {
  const values = { email: 'ana@example.com', password: 'x'.repeat(length) };

  expect(getFirstMessage(signUpSchema, values)).toBe(expected);
});

it.each([
  ['123 456', '123456'],
  [' 123-456\n', '123456'],
  ['١٢٣٤٥٦', '١٢٣٤٥٦'],
])('accepts the code "%s"', (code, expected) => {
  expect(verificationSchema.parse({ code })).toEqual({ code: expected });
});

it.each(['', '12345', '1234567', '12345a'])('refuses the code "%s"', code => {
  expect(getFirstMessage(verificationSchema, { code })).toBe(
    'Enter the 6 digits from the e-mail.',
  );
});

it.each([
  ['DELETE', true],
  ['Delete ', true],
  ['DELET', false],
  ['', false],
])('takes "%s" as a confirmation: %s', (confirmation, expected) => {
  expect(deletionSchema.safeParse({ confirmation }).success).toBe(expected);
});
