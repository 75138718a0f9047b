import { useState } from 'react';
import {
  DELETE_CONFIRMATION,
  deletionSchema,
} from '../../../account/form-schemas';
import { Banner } from '../../../components/Banner';
import { Dialog } from '../../../components/Dialog';
import { FormField } from '../../../components/FormField';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useAccountForm } from '../hooks/useAccountForm';

export function DeleteAccountDialog({
  navigation,
}: RouteProps<'DeleteAccount'>) {
  const { account } = useCore();
  const [hasSubscription] = useState(
    () => account.state.getState().account?.plan !== 'free',
  );
  const form = useAccountForm({
    schema: deletionSchema,
    defaultValues: { confirmation: '' },
    onSubmit: async () => {
      await account.deleteAccount();
      if (navigation.isFocused()) {
        navigation.replace('ClearLocalData');
      } else {
        navigation.navigate('ClearLocalData');
      }
    },
  });

  return (
    <Dialog
      title={t('deletion.title')}
      message={t('deletion.message')}
      error={form.formError}
      confirmLabel={t('account.delete')}
      isDestructive
      isBusy={form.isSubmitting}
      onConfirm={form.submit}
    >
      {hasSubscription && (
        <Banner kind="info" message={t('deletion.subscription')} />
      )}
      <FormField
        control={form.control}
        name="confirmation"
        label={t('deletion.confirmationLabel', { word: DELETE_CONFIRMATION })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Dialog>
  );
}
