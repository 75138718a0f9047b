import { ApiError } from '../api/api-error';
import { describeError } from './describe-error';

it.each([
  [{ code: 'email_taken' }, 'email'],
  [{ code: 'invalid_credentials' }, 'password'],
  [{ code: 'invalid_code' }, 'code'],
  [{ code: 'expired_code' }, 'code'],
  [{ code: 'validation_failed', fields: { email: [] } }, 'email'],
  [{ code: 'validation_failed', fields: { password: [] } }, 'password'],
  [{ code: 'server_error' }, undefined],
])('assigns %j to the field %s', (body, expectedField) => {
  expect(describeError(new ApiError(400, body)).field).toBe(expectedField);
});

it('names the connection after a network failure', () => {
  expect(describeError(new ApiError(null)).message).toContain(
    'Check your connection',
  );
});

it('rounds the wait of a rate limit up to minutes', () => {
  const error = new ApiError(429, {
    code: 'rate_limited',
    retryAfterSeconds: 130,
  });

  expect(describeError(error).message).toBe(
    'Too many attempts. Try again in 3 minutes.',
  );
});

it('never shows the text of an unknown error', () => {
  expect(describeError(new Error('Keystore failure')).message).toBe(
    'Something went wrong. Try again.',
  );
});
