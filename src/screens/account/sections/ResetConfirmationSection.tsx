import { useNavigation } from '@react-navigation/native';
import { resetConfirmationSchema } from '../../../account/form-schemas';
import { CODE_COOLDOWN_SECONDS } from '../../../account/verification';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { CodeField, PasswordField } from '../components/fields';
import { ResendButton } from '../components/ResendButton';
import { SubmitButton } from '../components/SubmitButton';
import { useAccountForm } from '../hooks/useAccountForm';

interface ResetConfirmationSectionProps {
  email: string;
  onChangeEmail: () => void;
}

export function ResetConfirmationSection({
  email,
  onChangeEmail,
}: ResetConfirmationSectionProps) {
  const { account } = useCore();
  const navigation = useNavigation();
  const form = useAccountForm({
    schema: resetConfirmationSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: async values => {
      await account.confirmPasswordReset({ email, ...values });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  async function resendCode() {
    await account.requestPasswordReset(email);
    return { wasSent: true, retryAfterSeconds: CODE_COOLDOWN_SECONDS };
  }

  return (
    <>
      <AppText tone="mutedText">
        {t('reset.confirmationMessage', { email })}
      </AppText>
      <CodeField
        control={form.control}
        name="code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('reset.newPassword')}
        isNew
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('reset.submit')} form={form} />
      <ResendButton
        initialDelaySeconds={CODE_COOLDOWN_SECONDS}
        resendCode={resendCode}
      />
      <Button
        variant="link"
        label={t('reset.changeEmail')}
        onPress={onChangeEmail}
      />
    </>
  );
}
