import { resetRequestSchema } from '../../../account/form-schemas';
import { AppText } from '../../../components/AppText';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { EmailField } from '../components/fields';
import { SubmitButton } from '../components/SubmitButton';
import { useAccountForm } from '../hooks/useAccountForm';

interface ResetRequestSectionProps {
  initialEmail: string;
  onRequested: (email: string) => void;
}

export function ResetRequestSection({
  initialEmail,
  onRequested,
}: ResetRequestSectionProps) {
  const { account } = useCore();
  const form = useAccountForm({
    schema: resetRequestSchema,
    defaultValues: { email: initialEmail },
    onSubmit: async ({ email }) => {
      await account.requestPasswordReset(email);
      onRequested(email);
    },
  });
  return (
    <>
      <AppText tone="mutedText">{t('reset.requestMessage')}</AppText>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('reset.sendCode')} form={form} />
    </>
  );
}
