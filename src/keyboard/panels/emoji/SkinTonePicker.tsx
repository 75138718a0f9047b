import { View } from 'react-native';
import type { Emoji } from '../../../emoji/types';
import { t } from '../../../i18n';
import { PanelOverlay } from '../shared/PanelOverlay';
import { EmojiCell, type EmojiHandlers } from './EmojiCell';

const SKIN_TONE_NUMBERS = [1, 2, 3, 4, 5] as const;

interface SkinTonePickerProps extends Pick<EmojiHandlers, 'onSelect'> {
  emoji: Emoji;
  onClose: () => void;
}

export function SkinTonePicker({
  emoji,
  onSelect,
  onClose,
}: SkinTonePickerProps) {
  return (
    <PanelOverlay label={t('emoji.skinTones')} onClose={onClose}>
      <View className="flex-row items-center justify-evenly py-1.5">
        <EmojiCell emoji={emoji} variant={emoji.text} onSelect={onSelect} />
        <View className="h-7 w-px bg-border" />
        {SKIN_TONE_NUMBERS.map(toneNumber => (
          <EmojiCell
            key={toneNumber}
            emoji={emoji}
            variant={emoji.skinTones[toneNumber - 1]}
            label={t(`emoji.skinTone.${toneNumber}`, { name: emoji.name })}
            onSelect={onSelect}
          />
        ))}
      </View>
    </PanelOverlay>
  );
}
