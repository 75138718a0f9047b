import { useRef } from 'react';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/EmptyState';
import { TabScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TextField, type TextFieldHandle } from '../../components/TextField';
import { useCore } from '../../core/CoreProvider';
import { t } from '../../i18n';
import { AppMark } from './components/AppMark';
import { StepRow } from './components/StepRow';
import {
  SETUP_STEPS,
  type SetupStep,
  useSetupProgress,
} from './hooks/useSetupProgress';
import { DisclosureSection } from './sections/DisclosureSection';
import { NextStepSection } from './sections/NextStepSection';

export function SetupScreen() {
  const { inputMethod } = useCore().services;
  const { progress, recordTyping } = useSetupProgress();
  const testField = useRef<TextFieldHandle>(null);
  const nextStep = SETUP_STEPS.find(step => !progress?.[step]);
  const isFinished = nextStep === undefined;

  const stepActions: Record<SetupStep, () => void> = {
    enable: () => inputMethod.openSettings(),
    // The picker lists only enabled keyboards.
    select: () =>
      progress?.enable ? inputMethod.showPicker() : inputMethod.openSettings(),
    try: () => testField.current?.focus(),
  };

  return (
    <TabScreen
      emblem={<AppMark />}
      title={t(isFinished ? 'setup.finishedTitle' : 'setup.title')}
      subtitle={t(isFinished ? 'setup.finishedSubtitle' : 'setup.subtitle')}
    >
      <Card>
        {progress === null ? (
          <LoadingState />
        ) : (
          SETUP_STEPS.map(step => (
            <StepRow
              key={step}
              step={step}
              isDone={progress[step]}
              isNext={step === nextStep}
              onPress={stepActions[step]}
            />
          ))
        )}
      </Card>
      <Section title={t('setup.testField')}>
        <TextField
          ref={testField}
          label={t('setup.testField')}
          isLabelHidden
          placeholder={t('setup.testPlaceholder')}
          multiline
          onChangeText={recordTyping}
        />
      </Section>
      {isFinished && <NextStepSection />}
      <DisclosureSection />
    </TabScreen>
  );
}
