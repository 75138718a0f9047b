import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { type Glyph, Icon } from '../../../components/Icon';
import { openDestination } from '../../../core/core';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/ThemeProvider';
import { FittedRow } from '../shared/FittedRow';
import { usePaste } from './use-paste';

const BANNER_WIDTH = 320;

interface BannerProps {
  glyph: Glyph;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

function Banner({ glyph, message, actionLabel, onAction }: BannerProps) {
  const { outlineClass } = useTheme();
  return (
    <FittedRow
      minWidth={BANNER_WIDTH}
      className={`my-1 min-h-12 gap-2.5 rounded-xl bg-card py-1.5 pl-3 pr-1.5 ${outlineClass}`}
    >
      <Icon glyph={glyph} size={18} tone="mutedText" />
      <AppText size="caption" className="flex-1">
        {message}
      </AppText>
      <Button
        variant="secondary"
        size="chip"
        label={actionLabel}
        onPress={onAction}
      />
    </FittedRow>
  );
}

/** Offers the system clip when the history must not or cannot keep it. */
export function UnsavedClipBanner() {
  const content = useStore(useCore().clipboard.systemClip)?.content;
  const { pasteSystemClip } = usePaste();
  const isPrivate = content?.kind === 'private';
  const isTooLong = content?.kind === 'text' && content.isCut;
  if (!isPrivate && !isTooLong) {
    return null;
  }
  return (
    <Banner
      glyph={isPrivate ? EyeOff : FileText}
      message={t(isPrivate ? 'clipboard.privateClip' : 'clipboard.longClip')}
      actionLabel={t('clipboard.paste')}
      onAction={pasteSystemClip}
    />
  );
}

interface ScreenshotAccessBannerProps {
  access: 'notChosen' | 'revoked';
}

export function ScreenshotAccessBanner({
  access,
}: ScreenshotAccessBannerProps) {
  const core = useCore();
  return (
    <Banner
      glyph={Images}
      message={t(`clipboard.screenshots.${access}`)}
      actionLabel={t('clipboard.screenshots.grant')}
      onAction={() => openDestination(core, 'settings')}
    />
  );
}
