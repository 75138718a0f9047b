import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';

export function ClearLocalDataDialog() {
  const { clipboard, vocabulary } = useCore();
  return (
    <ConfirmDialog
      title={t('deletion.doneTitle')}
      message={t('deletion.doneMessage')}
      cancelLabel={t('deletion.keepData')}
      confirmLabel={t('deletion.clearData')}
      action={() =>
        Promise.all([clipboard.history.deleteAll(), vocabulary.removeAll()])
      }
    />
  );
}
