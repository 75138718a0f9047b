import type { TypingLanguageCode } from '../../../languages/language-table';
import { useSetting } from './useSetting';

export function useTypingLanguages() {
  const [codes, setCodes] = useSetting('typingLanguages');
  const getOtherCodes = (code: TypingLanguageCode) =>
    codes.filter(other => other !== code);

  return {
    codes,
    addLanguage: (code: TypingLanguageCode) =>
      setCodes([...getOtherCodes(code), code]),
    removeLanguage: (code: TypingLanguageCode) => setCodes(getOtherCodes(code)),
    moveLanguage(code: TypingLanguageCode, toIndex: number) {
      const otherCodes = getOtherCodes(code);
      setCodes([
        ...otherCodes.slice(0, toIndex),
        code,
        ...otherCodes.slice(toIndex),
      ]);
    },
  };
}
