import { ANSWERS, CORRECTIONS, REWRITES, TRANSLATIONS } from './canned-texts';

export interface FakeRequest {
  feature: string;
  text: string;
  sourceLang?: string | null;
  targetLang?: string | null;
  tone?: string | null;
  formality?: string | null;
}

export interface FakeOutput {
  output: string;
  detectedLang: string | null;
}

/** Returns the canned output for a request, or its text marked as fake. */
export function getCannedOutput(request: FakeRequest): FakeOutput {
  const { feature, text, tone } = request;
  const hasText = (entry: { text: string }) =>
    normalizeText(entry.text) === normalizeText(text);

  switch (feature) {
    case 'translate':
      return getTranslation(request, TRANSLATIONS.filter(hasText));
    case 'grammar': {
      const correction = CORRECTIONS.find(hasText);
      return {
        output: correction?.output ?? markAsFake('grammar', text),
        detectedLang: correction?.language ?? null,
      };
    }
    case 'rewrite': {
      const output = REWRITES.find(hasText)?.outputByTone[tone ?? ''];
      return {
        output: output ?? markAsFake(tone, text),
        detectedLang: output ? 'en' : null,
      };
    }
    default:
      return {
        output: ANSWERS.find(hasText)?.output ?? markAsFake('answer', text),
        detectedLang: null,
      };
  }
}

function getTranslation(
  { text, sourceLang, targetLang, formality }: FakeRequest,
  candidates: typeof TRANSLATIONS,
): FakeOutput {
  const detectedLang = candidates[0]?.sourceLanguage ?? sourceLang ?? null;
  const match = candidates.find(entry => entry.targetLanguage === targetLang);
  if (match) {
    const formalOutput =
      formality === 'formal' ? match.formalOutput : undefined;
    return { output: formalOutput ?? match.output, detectedLang };
  }
  const isInTargetLanguage =
    candidates.length > 0 && detectedLang === targetLang;
  return {
    output: isInTargetLanguage ? text : markAsFake(targetLang, text),
    detectedLang,
  };
}

function normalizeText(text: string): string {
  return text.trim().toLowerCase();
}

function markAsFake(label: string | null | undefined, text: string): string {
  return `[fake ${label}] ${text}`;
}
