export type LanguageCode =
  | 'ar'
  | 'bg'
  | 'bn'
  | 'ca'
  | 'cs'
  | 'da'
  | 'de'
  | 'el'
  | 'en'
  | 'es'
  | 'et'
  | 'fa'
  | 'fi'
  | 'fil'
  | 'fr'
  | 'gu'
  | 'he'
  | 'hi'
  | 'hr'
  | 'hu'
  | 'id'
  | 'it'
  | 'ja'
  | 'kn'
  | 'ko'
  | 'lt'
  | 'lv'
  | 'ml'
  | 'mr'
  | 'ms'
  | 'nb'
  | 'nl'
  | 'pa'
  | 'pl'
  | 'pt'
  | 'ro'
  | 'ru'
  | 'sk'
  | 'sl'
  | 'sr'
  | 'sv'
  | 'sw'
  | 'ta'
  | 'te'
  | 'th'
  | 'tr'
  | 'uk'
  | 'ur'
  | 'vi'
  | 'zh';
export type Feature = 'translate' | 'grammar' | 'rewrite' | 'ask';
export type Plan = 'free' | 'proMonthly' | 'proAnnual';
export type Tone = 'professional' | 'friendly' | 'friendlyFirm' | 'shortDirect';
export type Formality = 'auto' | 'informal' | 'formal';
export type Limits = Record<Feature, number>;
export interface Account {
  userId: string;
  email: string;
  verified: boolean;
  plan: Plan;
  periodEnd: string | null;
}
export interface Usage {
  plan: Plan;
  periodStart: string;
  resetsAt: string;
  translateUsed: number;
  grammarUsed: number;
  rewriteUsed: number;
  askUsed: number;
  limits: Limits;
}
export interface AccountSnapshot {
  account: Account;
  usage: Usage;
}
export interface Credentials {
  email: string;
  password: string;
}
export interface PasswordResetConfirmation extends Credentials {
  code: string;
}
export interface Tokens {
  access: string;
  refresh: string;
}
export interface Session extends Tokens {
  account: Account;
}
export interface ResendResult {
  retryAfterSeconds: number;
}
export interface Purchase {
  productId: 'proMonthly' | 'proAnnual';
  purchaseToken: string;
}
export interface AiRequest {
  feature: Feature;
  text: string;
  sourceLang?: LanguageCode | null;
  targetLang?: LanguageCode | null;
  tone?: Tone | null;
  strength?: number | null;
  formality?: Formality;
}
export interface AiResult {
  requestId: string;
  output: string;
  detectedLang: LanguageCode | null;
  remaining: number;
  limits: Limits;
}
export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string[]>;
  retryAfterSeconds?: number;
}
