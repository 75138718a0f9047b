import { useStore } from 'zustand';
import { resolveTheirLanguage } from '../../../ai/translate/languages';
import type { LanguageCode } from '../../../api/types';
import { useCore } from '../../../core/CoreProvider';
import { useAi } from '../ai/ai-context';

/** The language that replies are translated into; null when the user has to pick one. */
export function useTheirLanguage(): LanguageCode | null {
  const pair = useStore(useCore().languagePair);
  const detectedLang = useStore(
    useAi().preferences,
    preferences => preferences.detectedLang,
  );
  return resolveTheirLanguage(pair, detectedLang);
}
