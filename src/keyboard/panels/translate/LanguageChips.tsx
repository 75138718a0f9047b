import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { t } from '../../../i18n';
import { getLanguageName } from '../../../languages/language-table';
import { useKeyboard } from '../../keyboard-context';
import { useKeyboardMetrics } from '../../metrics';
import { useAi } from '../ai/ai-context';
import { useTheirLanguage } from './use-their-language';

/** In dp: the row without the chips' text, and one character of that text. */
const ROW_CHROME_WIDTH = 230;
const CHARACTER_WIDTH = 7;

export function LanguageChips() {
  const { core, activePanel } = useKeyboard();
  const { width } = useKeyboardMetrics();
  const { theirLang, myLang } = useStore(core.languagePair);
  const formality = useStore(useAi().preferences, state => state.formality);
  const theirLanguage = useTheirLanguage();
  const theirName = theirLanguage
    ? getLanguageName(theirLanguage)
    : t('translate.detect');
  const myName = getLanguageName(myLang);
  const detectedSuffix = theirLang === 'auto' ? t('translate.detected') : '';
  const suffix =
    formality === 'auto' ? detectedSuffix : t(`formality.${formality}.chip`);
  const fitsSuffix =
    ROW_CHROME_WIDTH + CHARACTER_WIDTH * (theirName + suffix + myName).length <=
    width;

  function swapLanguages() {
    if (theirLanguage !== null) {
      core.languagePair.update({ theirLang: myLang, myLang: theirLanguage });
    }
  }

  return (
    <View className="shrink flex-row items-center">
      <Button
        variant="secondary"
        size="chip"
        className="shrink"
        label={theirName}
        accessibilityLabel={t('translate.chipLabel', {
          side: t('translate.theirLang'),
          language: theirName,
        })}
        onPress={() => activePanel.setState('theirLanguage')}
      >
        {theirLanguage && suffix !== '' && fitsSuffix && (
          <AppText size="caption" tone="mutedText" className="-ml-1">
            {suffix}
          </AppText>
        )}
      </Button>
      <IconButton
        size="compact"
        glyph={ArrowRightLeft}
        label={t('translate.swap')}
        isDisabled={theirLanguage === null}
        onPress={swapLanguages}
      />
      <Button
        variant="secondary"
        size="chip"
        className="shrink"
        label={myName}
        accessibilityLabel={t('translate.chipLabel', {
          side: t('translate.myLang'),
          language: myName,
        })}
        onPress={() => activePanel.setState('myLanguage')}
      />
    </View>
  );
}
