import { z } from 'zod';
import { t } from '../i18n';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const DELETE_CONFIRMATION = 'DELETE';

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 256;

// The server has the final word on addresses and passwords; these rules save a round trip.
const email = z
  .string()
  .trim()
  .min(1, t('form.emailRequired'))
  .max(MAX_EMAIL_LENGTH, t('form.emailInvalid'))
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t('form.emailInvalid'));

const password = z
  .string()
  .min(1, t('form.passwordRequired'))
  .max(
    MAX_PASSWORD_LENGTH,
    t('form.passwordTooLong', { count: MAX_PASSWORD_LENGTH }),
  );

const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  t('form.passwordTooShort', { count: MIN_PASSWORD_LENGTH }),
);

const code = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .length(CODE_LENGTH, t('form.codeInvalid', { count: CODE_LENGTH }))
  .regex(/^\p{Nd}*$/u, t('form.codeInvalid', { count: CODE_LENGTH }));

export const signInSchema = z.object({ email, password });
export const signUpSchema = z.object({ email, password: newPassword });
export const verificationSchema = z.object({ code });
export const resetRequestSchema = z.object({ email });
export const resetConfirmationSchema = z.object({
  code,
  password: newPassword,
});
export const deletionSchema = z.object({
  confirmation: z
    .string()
    .refine(
      (text): boolean => text.trim().toUpperCase() === DELETE_CONFIRMATION,
      t('form.confirmationMismatch', { word: DELETE_CONFIRMATION }),
    ),
});
