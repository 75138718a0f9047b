import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { t } from '../i18n';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { SafeArea } from './Screen';

interface DialogProps {
  title: string;
  message?: string;
  error?: string;
  children?: ReactNode;
  confirmLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  cancelLabel?: string;
  /** Defaults to closing the dialog. */
  onCancel?: () => void;
}

/** The content of a `transparentModal` screen, so that the back gesture closes it. */
export function Dialog({
  title,
  message,
  error,
  children,
  confirmLabel,
  onConfirm,
  isDestructive = false,
  isBusy = false,
  cancelLabel = t('common.cancel'),
  onCancel,
}: DialogProps) {
  const navigation = useNavigation();
  const cancel = onCancel ?? (() => navigation.goBack());
  return (
    <View className="flex-1 bg-black/70">
      <SafeArea>
        <View className="flex-1 items-center justify-center p-4">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={cancel}
            className="absolute inset-0"
          />
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className="w-full max-w-sm shrink overflow-hidden rounded-3xl border border-border bg-background"
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 p-5"
            >
              <View className="gap-2">
                <AppText role="heading" size="title" weight="semibold">
                  {title}
                </AppText>
                {message !== undefined && (
                  <AppText tone="mutedText">{message}</AppText>
                )}
              </View>
              {children}
              {error !== undefined && <Banner kind="error" message={error} />}
              <View className="flex-row flex-wrap gap-2 pt-1">
                <Button
                  label={cancelLabel}
                  variant="secondary"
                  onPress={cancel}
                  className="shrink grow"
                />
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'danger' : 'primary'}
                  isBusy={isBusy}
                  onPress={onConfirm}
                  className="shrink grow"
                />
              </View>
            </ScrollView>
          </View>
        </View>
      </SafeArea>
    </View>
  );
}
