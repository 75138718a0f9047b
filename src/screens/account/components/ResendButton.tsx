import { useState } from 'react';
import { View } from 'react-native';
import { describeError } from '../../../account/describe-error';
import type { ResendOutcome } from '../../../account/verification';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useAction } from '../../../components/hooks/useAction';
import { t } from '../../../i18n';
import { formatDuration } from '../../format';
import { useCountdown } from '../hooks/useCountdown';

interface ResendButtonProps {
  /** The cooldown left when the button mounts. */
  initialDelaySeconds: number;
  resendCode: () => Promise<ResendOutcome>;
}

export function ResendButton({
  initialDelaySeconds,
  resendCode,
}: ResendButtonProps) {
  const [endTime, setEndTime] = useState(
    () => Date.now() + initialDelaySeconds * 1000,
  );
  const [wasSent, setWasSent] = useState(false);
  const remainingSeconds = useCountdown(endTime);
  const { run, isBusy, error } = useAction();
  const isWaiting = remainingSeconds > 0;

  const resend = () =>
    run(async () => {
      setWasSent(false);
      const outcome = await resendCode();
      setWasSent(outcome.wasSent);
      setEndTime(Date.now() + outcome.retryAfterSeconds * 1000);
    });

  return (
    <>
      <View className="gap-2">
        <Button
          variant="secondary"
          label={t('verify.resend')}
          isDisabled={isWaiting}
          isBusy={isBusy}
          onPress={resend}
        />
        {isWaiting && (
          <AppText size="caption" tone="mutedText" className="text-center">
            {t('verify.resendIn', { time: formatDuration(remainingSeconds) })}
          </AppText>
        )}
      </View>
      {wasSent && isWaiting && (
        <Banner kind="success" message={t('verify.resent')} />
      )}
      {error !== null && (
        <Banner kind="error" message={describeError(error).message} />
      )}
    </>
  );
}
