import { useNavigation } from '@react-navigation/native';
import { t } from '../i18n';
import { Dialog } from './Dialog';
import { useAction } from './hooks/useAction';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog closes when this resolves, and shows an error when it rejects. */
  action: () => Promise<unknown>;
}

/** Asks before a change on the phone that cannot be undone. */
export function ConfirmDialog({ action, ...texts }: ConfirmDialogProps) {
  const navigation = useNavigation();
  const { run, isBusy, error } = useAction();
  const confirm = () =>
    run(async () => {
      await action();
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    });
  return (
    <Dialog
      {...texts}
      isDestructive
      isBusy={isBusy}
      error={error === null ? undefined : t('companion.changeFailed')}
      onConfirm={confirm}
    />
  );
}
