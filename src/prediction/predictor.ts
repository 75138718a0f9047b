import type { LanguageCode } from '../api/types';
import type { DictionaryService } from '../services/storage';
import { Dictionary } from './dictionary/dictionary';
import { PredictionSession } from './session';
import type { Predictor, VocabularyReader } from './types';

export function createPredictor(
  dictionaryService: DictionaryService,
  vocabulary: VocabularyReader,
): Predictor {
  let session: PredictionSession | null = null;
  let loaded: readonly Dictionary[] = [];
  let requestCount = 0;

  async function openDictionary(
    language: LanguageCode,
  ): Promise<Dictionary | null> {
    const existing = loaded.find(other => other.language === language);
    if (existing) {
      return existing;
    }
    const buffer = await dictionaryService.load(language);
    return buffer && new Dictionary(language, buffer);
  }

  return {
    async setLanguages(languages, keyCenters) {
      const request = ++requestCount;
      const [language] = languages;
      // Personal words work while the files load, and when loading fails.
      session = new PredictionSession(
        language,
        [],
        keyCenters,
        vocabulary,
        false,
      );
      const results = await Promise.all(languages.map(openDictionary));
      if (request === requestCount) {
        loaded = results.filter(dictionary => dictionary !== null);
        session = new PredictionSession(
          language,
          loaded,
          keyCenters,
          vocabulary,
          loaded.length === languages.length,
        );
      }
    },

    predict(input) {
      return session?.predict(input) ?? { candidates: [], correction: null };
    },
  };
}
