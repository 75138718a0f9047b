import { resetRequestSchema } from '../../../account/form-schemas';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { EmailField } from '../components/fields';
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
      {form.formError !== undefined && (
        <Banner kind="error" message={form.formError} />
      )}
      <Button
        label={t('reset.sendCode')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
