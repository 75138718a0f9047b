import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { useAnnouncement } from './hooks/useAnnouncement';
import { type Glyph, Icon } from './Icon';

const KINDS = {
  info: { glyph: Info, tone: 'accent', borderClass: 'border-border' },
  success: {
    glyph: CircleCheck,
    tone: 'success',
    borderClass: 'border-success',
  },
  warning: {
    glyph: TriangleAlert,
    tone: 'warning',
    borderClass: 'border-warning',
  },
  error: { glyph: CircleAlert, tone: 'danger', borderClass: 'border-danger' },
} as const;

export type BannerKind = keyof typeof KINDS;

interface BannerProps {
  kind: BannerKind;
  message: string;
  /** Replaces the icon of `kind`. */
  glyph?: Glyph;
  action?: { label: string; onPress: () => void };
}

/** A message in the flow of a screen. A screen reader announces every kind but `info`. */
export function Banner({ kind, message, glyph, action }: BannerProps) {
  const { tone, borderClass } = KINDS[kind];
  const isAnnounced = kind !== 'info';
  useAnnouncement(isAnnounced ? message : null);
  return (
    <View
      role={isAnnounced ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-2xl border bg-card p-4 ${borderClass}`}
    >
      <Icon glyph={glyph ?? KINDS[kind].glyph} tone={tone} />
      <View className="flex-1 items-start gap-3">
        <AppText size="label" className="self-stretch">
          {message}
        </AppText>
        {action && <Button {...action} variant="secondary" size="chip" />}
      </View>
    </View>
  );
}
