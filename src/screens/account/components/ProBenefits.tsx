import Languages from 'lucide-react-native/icons/languages';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';

const BENEFITS = [
  { feature: 'translate', glyph: Languages },
  { feature: 'grammar', glyph: SpellCheck },
  { feature: 'rewrite', glyph: WandSparkles },
  { feature: 'ask', glyph: MessageCircleQuestionMark },
] as const;

export function ProBenefits() {
  return (
    <View className="gap-3 px-1">
      {BENEFITS.map(({ feature, glyph }) => (
        <View key={feature} className="flex-row items-center gap-3">
          <Icon glyph={glyph} tone="accent" />
          <AppText className="flex-1">{t(`plans.benefit.${feature}`)}</AppText>
        </View>
      ))}
    </View>
  );
}
