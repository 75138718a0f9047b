import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { t } from '../../../i18n';

interface PanelOverlayProps {
  /** Names the overlay for a screen reader. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A card over the dimmed panel. It is drawn inline because the keyboard cannot show a `Modal`. */
export function PanelOverlay({ label, onClose, children }: PanelOverlayProps) {
  return (
    <View className="absolute inset-0 items-center justify-center p-2">
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        className="absolute inset-0 bg-background opacity-80"
      />
      <View
        role="dialog"
        aria-label={label}
        aria-live="polite"
        className="w-full max-w-[344px] shrink rounded-2xl border border-border bg-card"
      >
        {children}
      </View>
    </View>
  );
}
