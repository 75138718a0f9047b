import {
  isTypingLanguage,
  LANGUAGE_CODES,
  NATIVE_NAMES,
} from '../../src/languages/language-table';
import { getLetterLayout } from '../../src/languages/letter-layouts';
import { getScript } from '../../src/languages/scripts';
import { expect, test } from '../support/fixtures';

const TYPING_LANGUAGES = LANGUAGE_CODES.filter(isTypingLanguage);
const TIMEOUT_PER_LAYOUT_MS = 20_000;

for (const script of new Set(TYPING_LANGUAGES.map(getScript))) {
  test(`the ${script} layouts`, async ({ phone, keyboard }) => {
    const codes = TYPING_LANGUAGES.filter(code => getScript(code) === script);
    test.setTimeout(test.info().timeout + codes.length * TIMEOUT_PER_LAYOUT_MS);
    await phone.openChat();

    for (const code of codes) {
      await phone.updateSettings({ typingLanguages: [code], autoCap: false });
      await expect(keyboard.getKey('space')).toHaveText(NATIVE_NAMES[code]);
      await phone.saveScreenshot(`layout-${code}`);

      if (getLetterLayout(code).shiftMode === 'layer') {
        await keyboard.pressKey('shift');
        await phone.saveScreenshot(`layout-${code}-shifted`);
        await keyboard.pressKey(getLetterLayout(code).rows[1][5].text);
      }
    }
  });
}
