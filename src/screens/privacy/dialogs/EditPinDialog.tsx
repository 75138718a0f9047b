import { zodResolver } from '@hookform/resolvers/zod';
import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../../../clipboard/limits';
import type { ClipboardHistory } from '../../../clipboard/types';
import { Dialog } from '../../../components/Dialog';
import { FormField } from '../../../components/FormField';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { formatCount } from '../../format';
import type { RouteProps } from '../../navigation/routes';

const pinSchema = z.object({
  text: z
    .string()
    .regex(/\S/, t('pins.textRequired'))
    .max(
      MAX_TEXT_LENGTH,
      t('pins.textTooLong', { count: formatCount(MAX_TEXT_LENGTH) }),
    ),
});

function getPinnedText(
  history: ClipboardHistory,
  id: string | undefined,
): string {
  const entry = history.state.getState().pinned.find(pin => pin.id === id);
  return entry?.kind === 'text' ? entry.text : '';
}

export function EditPinDialog({ navigation, route }: RouteProps<'EditPin'>) {
  const { history } = useCore().clipboard;
  const { id } = route.params;
  const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(pinSchema),
    defaultValues: { text: getPinnedText(history, id) },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = formState;

  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) =>
    setBlockedExit(data.action),
  );
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [navigation, isSubmitSuccessful]);

  const save = handleSubmit(async ({ text }) => {
    try {
      await (id === undefined
        ? history.addPinnedText(text)
        : history.editPinnedText(id, text));
    } catch {
      setError('root', { message: t('companion.changeFailed') });
    }
  });

  if (blockedExit !== null) {
    return (
      <Dialog
        title={t('pins.discardTitle')}
        cancelLabel={t('pins.keepEditing')}
        onCancel={() => setBlockedExit(null)}
        confirmLabel={t('pins.discard')}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedExit)}
      />
    );
  }
  return (
    <Dialog
      title={t(id === undefined ? 'pins.add' : 'pins.editTitle')}
      error={errors.root?.message}
      confirmLabel={t('pins.save')}
      isBusy={isSubmitting}
      onConfirm={save}
    >
      <FormField
        control={control}
        name="text"
        label={t('pins.text')}
        isLabelHidden
        multiline
        autoFocus
      />
    </Dialog>
  );
}
