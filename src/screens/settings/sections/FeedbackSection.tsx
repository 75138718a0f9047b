import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ToggleRow } from '../../../components/ToggleRow';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { PercentSlider } from '../components/PercentSlider';
import { useSetting } from '../hooks/useSetting';

const HAPTIC_STRENGTHS = [1, 2, 3] as const;
const VOLUME_PERCENT_RANGE = { minimum: 0, maximum: 100 };

export function FeedbackSection() {
  const { feedback } = useCore().services;
  const [hasHaptics, setHasHaptics] = useSetting('haptics');
  const [hapticStrength, setHapticStrength] = useSetting('hapticStrength');
  const [hasSound, setHasSound] = useSetting('sound');
  const [volume, setVolume] = useSetting('volume');

  return (
    <Section title={t('settings.feedback')}>
      <Card>
        <ToggleRow
          label={t('settings.haptics')}
          value={hasHaptics}
          onChange={setHasHaptics}
        />
        {hasHaptics && (
          <SegmentedControl
            label={t('settings.hapticStrength')}
            className="mx-4 my-3"
            options={HAPTIC_STRENGTHS.map(value => ({
              value,
              label: t(`strength.${value}`),
            }))}
            value={hapticStrength}
            onChange={strength => {
              setHapticStrength(strength);
              feedback.vibrate(strength);
            }}
          />
        )}
        <ToggleRow
          label={t('settings.sound')}
          value={hasSound}
          onChange={setHasSound}
        />
        {hasSound && (
          <PercentSlider
            label={t('settings.volume')}
            percent={Math.round(volume * 100)}
            range={VOLUME_PERCENT_RANGE}
            onChange={percent => setVolume(percent / 100)}
            onRelease={percent => feedback.playSound('standard', percent / 100)}
          />
        )}
      </Card>
    </Section>
  );
}
