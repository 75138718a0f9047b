import { ApiError } from '../api/api-error';
import { t } from '../i18n';
import { CODE_LENGTH } from './form-schemas';

export interface ErrorDescription {
  message: string;
  /** The form field that caused the error. */
  field?: 'email' | 'password' | 'code';
}

function describeRateLimit(retryAfterSeconds = 60): ErrorDescription {
  const count = Math.ceil(retryAfterSeconds / 60);
  return {
    message:
      count > 1
        ? t('error.rateLimitedMinutes', { count })
        : t('error.rateLimited'),
  };
}

function describeInvalidFields(
  fields: Record<string, string[]> = {},
): ErrorDescription {
  if ('email' in fields) {
    return { field: 'email', message: t('form.emailInvalid') };
  }
  if ('code' in fields) {
    return {
      field: 'code',
      message: t('form.codeInvalid', { count: CODE_LENGTH }),
    };
  }
  if ('password' in fields) {
    return { field: 'password', message: t('error.weakPassword') };
  }
  return { message: t('error.unknown') };
}

/** Maps the rejection of an account call to the app's own text. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof ApiError)) {
    return { message: t('error.unknown') };
  }
  if (error.status === null) {
    return { message: t('error.unreachable') };
  }
  switch (error.body.code) {
    case 'invalid_credentials':
      return { field: 'password', message: t('error.invalidCredentials') };
    case 'email_taken':
      return { field: 'email', message: t('error.emailTaken') };
    case 'invalid_code':
      return { field: 'code', message: t('error.invalidCode') };
    case 'expired_code':
      return { field: 'code', message: t('error.expiredCode') };
    case 'unauthenticated':
      return { message: t('account.sessionExpired') };
    case 'rate_limited':
      return describeRateLimit(error.body.retryAfterSeconds);
    case 'validation_failed':
      return describeInvalidFields(error.body.fields);
    default:
      return { message: t('error.unknown') };
  }
}
