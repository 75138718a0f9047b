import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import type { RouteProps } from '../../navigation/routes';

export function ClearHistoryDialog() {
  const { history } = useCore().clipboard;
  return (
    <ConfirmDialog
      title={t('privacy.clearHistoryTitle')}
      message={t('privacy.clearHistoryMessage')}
      confirmLabel={t('privacy.clear')}
      action={() => history.clearRecent()}
    />
  );
}

export function ResetHistoryDialog() {
  const { history } = useCore().clipboard;
  return (
    <ConfirmDialog
      title={t('privacy.resetHistoryTitle')}
      message={t('privacy.resetHistoryMessage')}
      confirmLabel={t('privacy.reset')}
      action={() => history.deleteAll()}
    />
  );
}

export function DeletePinDialog({ route }: RouteProps<'DeletePin'>) {
  const { history } = useCore().clipboard;
  return (
    <ConfirmDialog
      title={t('pins.deleteTitle')}
      message={t('pins.deleteMessage')}
      confirmLabel={t('common.delete')}
      action={() => history.deleteEntry(route.params.id)}
    />
  );
}

export function RemoveAllWordsDialog() {
  const { vocabulary } = useCore();
  return (
    <ConfirmDialog
      title={t('words.removeAllTitle')}
      message={t('words.removeAllMessage')}
      confirmLabel={t('words.removeAll')}
      action={() => vocabulary.removeAll()}
    />
  );
}
