import type { Formality, LanguageCode, Tone } from '../api/types';
import { isLanguageCode } from '../languages/language-table';
import type { Services } from '../services/services';
import { createStoredState, type StoredState } from '../settings/stored-state';
import { allowNull, allowValues, isString } from '../settings/validators';

export const TONES = [
  'professional',
  'friendly',
  'friendlyFirm',
  'shortDirect',
] as const satisfies readonly Tone[];

export const STRENGTHS = [1, 2, 3] as const;

export const FORMALITIES = [
  'auto',
  'informal',
  'formal',
] as const satisfies readonly Formality[];

export interface AiPreferences {
  tone: Tone;
  strength: (typeof STRENGTHS)[number];
  formality: Formality;
  /** The language of the last incoming message that was long enough to tell. */
  detectedLang: LanguageCode | null;
  /** The keyed hash of the last translated clip. */
  lastClipFingerprint: string | null;
}

export function createAiPreferences({
  preferences,
}: Services): StoredState<AiPreferences> {
  return createStoredState<AiPreferences>({
    preferences,
    key: 'ai',
    defaults: {
      tone: 'professional',
      strength: 2,
      formality: 'auto',
      detectedLang: null,
      lastClipFingerprint: null,
    },
    validators: {
      tone: allowValues(TONES),
      strength: allowValues(STRENGTHS),
      formality: allowValues(FORMALITIES),
      detectedLang: allowNull(isLanguageCode),
      lastClipFingerprint: allowNull(isString),
    },
  });
}
