import { View } from 'react-native';
import type { LanguageCode } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { getLanguageName } from '../../../languages/language-table';

interface OtherKeyboardHintProps {
  language: LanguageCode;
}

/** For a language that Keyglot translates but cannot type. */
export function OtherKeyboardHint({ language }: OtherKeyboardHintProps) {
  const { keyboardWindow } = useCore().services;
  return (
    <View className="flex-row items-center pl-1.5">
      <AppText size="caption" tone="mutedText" className="flex-1">
        {t('translate.otherKeyboard', { language: getLanguageName(language) })}
      </AppText>
      <Button
        variant="link"
        size="chip"
        label={t('translate.switchKeyboard')}
        onPress={() => keyboardWindow.switchToNextKeyboard()}
      />
    </View>
  );
}
