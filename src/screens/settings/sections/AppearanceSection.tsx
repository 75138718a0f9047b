import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { t } from '../../../i18n';
import { KeyboardPreview } from '../../../keyboard/KeyboardPreview';
import { HEIGHT_PERCENT_RANGE } from '../../../settings/settings';
import { PercentSlider } from '../components/PercentSlider';
import { ThemePicker } from '../components/ThemePicker';
import { useSetting } from '../hooks/useSetting';

export function AppearanceSection() {
  const [heightPct, setHeightPct] = useSetting('heightPct');
  return (
    <Section title={t('settings.appearance')}>
      <Card>
        <ThemePicker />
        <PercentSlider
          label={t('settings.height')}
          percent={heightPct}
          range={HEIGHT_PERCENT_RANGE}
          onChange={setHeightPct}
        />
        <View className="m-2 overflow-hidden rounded-xl">
          <KeyboardPreview />
        </View>
      </Card>
    </Section>
  );
}
