import MailCheck from 'lucide-react-native/icons/mail-check';
import { describeError } from '../../../account/describe-error';
import { verificationSchema } from '../../../account/form-schemas';
import {
  CODE_COOLDOWN_SECONDS,
  discardUnverifiedAccount,
  resendVerificationCode,
} from '../../../account/verification';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { useAction } from '../../../components/hooks/useAction';
import { Row } from '../../../components/Row';
import { Spinner } from '../../../components/Spinner';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { CodeField } from '../components/fields';
import { ResendButton } from '../components/ResendButton';
import { SubmitButton } from '../components/SubmitButton';
import { useAccountForm } from '../hooks/useAccountForm';

interface VerificationSectionProps {
  email: string;
  /** The sign-up has just mailed a code, so the cooldown is running. */
  hasJustSignedUp: boolean;
  /** Called with the address before its account is discarded, and with null if that fails. */
  onEmailToCorrectChange: (email: string | null) => void;
  onSignOut: () => void;
}

export function VerificationSection({
  email,
  hasJustSignedUp,
  onEmailToCorrectChange,
  onSignOut,
}: VerificationSectionProps) {
  const { account } = useCore();
  const discard = useAction();
  const form = useAccountForm({
    schema: verificationSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => account.verifyEmail(code),
  });

  async function correctEmail() {
    onEmailToCorrectChange(email);
    await discard.run(() => discardUnverifiedAccount(account));
    if (account.state.getState().account !== null) {
      onEmailToCorrectChange(null);
    }
  }

  return (
    <>
      <Card>
        <EmptyState
          glyph={MailCheck}
          title={t('verify.title')}
          message={t('verify.message', { email })}
        />
      </Card>
      <CodeField
        control={form.control}
        name="code"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('verify.submit')} form={form} />
      <ResendButton
        initialDelaySeconds={hasJustSignedUp ? CODE_COOLDOWN_SECONDS : 0}
        resendCode={() => resendVerificationCode(account)}
      />
      {discard.error !== null && (
        <Banner kind="error" message={describeError(discard.error).message} />
      )}
      <Card>
        <Row
          label={t('verify.correctEmail')}
          description={t('verify.correctEmailDescription')}
          trailing={discard.isBusy && <Spinner />}
          disabled={discard.isBusy}
          onPress={correctEmail}
        />
        <Row label={t('account.signOut')} onPress={onSignOut} />
      </Card>
    </>
  );
}
