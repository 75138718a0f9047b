import Eye from 'lucide-react-native/icons/eye';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/ThemeProvider';
import { useAi } from '../ai/ai-context';

export function CheckMeaningButton() {
  const { meaningCheck } = useAi();
  const { outlineClass } = useTheme();
  const isUsed = useStore(
    meaningCheck.state,
    ({ isLoading, result }) => isLoading || result !== null,
  );
  return (
    <Pressable
      role="button"
      disabled={isUsed}
      onPress={meaningCheck.check}
      hitSlop={6}
      className={`min-h-9 shrink flex-row items-center gap-2 rounded-full bg-control pl-3 pr-4 active:opacity-70 ${outlineClass} ${
        isUsed ? 'opacity-40' : 'opacity-100'
      }`}
    >
      <Icon glyph={Eye} size={17} />
      <View className="shrink">
        <AppText size="caption" weight="semibold" numberOfLines={1}>
          {t('translate.check')}
        </AppText>
        <AppText size="micro" tone="mutedText" numberOfLines={1}>
          {t('translate.checkCost')}
        </AppText>
      </View>
    </Pressable>
  );
}
