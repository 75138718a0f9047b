import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/ThemeProvider';

const STEP_PERCENT = 5;

const styles = StyleSheet.create({ slider: { height: 48 } });

interface PercentSliderProps {
  label: string;
  percent: number;
  range: { minimum: number; maximum: number };
  onChange: (percent: number) => void;
  onRelease?: (percent: number) => void;
}

export function PercentSlider({
  label,
  percent,
  range,
  onChange,
  onRelease,
}: PercentSliderProps) {
  const { colors } = useTheme();
  const valueText = t('settings.percent', { percent });
  return (
    <View className="px-4 pt-3">
      <View className="flex-row items-center justify-between gap-3">
        <AppText weight="medium" className="shrink">
          {label}
        </AppText>
        <AppText tone="mutedText">{valueText}</AppText>
      </View>
      <Slider
        aria-label={label}
        aria-valuemin={range.minimum}
        aria-valuemax={range.maximum}
        aria-valuenow={percent}
        aria-valuetext={valueText}
        value={percent}
        minimumValue={range.minimum}
        maximumValue={range.maximum}
        step={STEP_PERCENT}
        onValueChange={onChange}
        onSlidingComplete={onRelease}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}
