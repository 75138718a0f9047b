import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { t } from '../../../i18n';
import { SETUP_STEPS, type SetupStep } from '../hooks/useSetupProgress';

interface StepRowProps {
  step: SetupStep;
  isDone: boolean;
  /** The first unfinished step also shows its action as a button. */
  isNext: boolean;
  onPress: () => void;
}

export function StepRow({ step, isDone, isNext, onPress }: StepRowProps) {
  const marker = (
    <View
      aria-hidden
      className={`h-8 w-8 items-center justify-center rounded-full ${
        isDone ? 'bg-accent' : 'bg-control'
      }`}
    >
      {isDone ? (
        <Icon glyph={Check} size={18} tone="onAccent" />
      ) : (
        <AppText weight="semibold" allowFontScaling={false}>
          {SETUP_STEPS.indexOf(step) + 1}
        </AppText>
      )}
    </View>
  );
  return (
    <View>
      <Row
        label={t(`setup.${step}.title`)}
        description={t(`setup.${step}.description`)}
        leading={marker}
        status={
          <Pill
            label={t(isDone ? 'setup.done' : 'setup.pending')}
            tone={isDone ? 'success' : 'mutedText'}
          />
        }
        onPress={onPress}
      />
      {isNext && (
        <Button
          label={t(`setup.${step}.action`)}
          onPress={onPress}
          className="mx-4 mb-4 mt-1"
        />
      )}
    </View>
  );
}
