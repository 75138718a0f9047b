import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type AccountSnapshot = Schemas['AccountState'];
export type AiRequest = Schemas['AiRequest'];
export type AiResult = Schemas['AiResult'];
export type Credentials = Schemas['SignInRequest'];
export type ErrorBody = Schemas['Error'];
export type Feature = Schemas['Feature'];
export type Formality = Schemas['Formality'];
export type LanguageCode = Schemas['LanguageCode'];
export type Limits = Schemas['Limits'];
export type PasswordResetConfirmation = Schemas['PasswordResetConfirmRequest'];
export type Plan = Schemas['Plan'];
export type Purchase = Schemas['PurchaseRequest'];
export type ResendResult = Schemas['ResendResult'];
export type Session = Schemas['Session'];
export type Strength = Schemas['Strength'];
export type Tokens = Schemas['Tokens'];
export type Tone = Schemas['Tone'];
export type Usage = Schemas['Usage'];
