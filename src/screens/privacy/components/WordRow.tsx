import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useCallback, useState } from 'react';
import { Animated, Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CardSlice } from '../../../components/CardSlice';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { formatCount } from '../../format';
import { useSwipe } from '../hooks/useSwipe';

const ACTION_WIDTH = 120;

interface WordRowProps {
  term: string;
  useCount: number;
  isFirst: boolean;
  isLast: boolean;
  isOpen: boolean;
  /** Called with the term whose Delete button should show, or with null. */
  onOpenTermChange: (term: string | null) => void;
  onDelete: (term: string) => void;
}

/** A swipe or a tap uncovers Delete. Screen readers also get it as a custom action. */
export const WordRow = memo(function WordRowContent({
  term,
  useCount,
  isFirst,
  isLast,
  isOpen,
  onOpenTermChange,
  onDelete,
}: WordRowProps) {
  const setIsOpen = useCallback(
    (shouldOpen: boolean) => onOpenTermChange(shouldOpen ? term : null),
    [term, onOpenTermChange],
  );
  const { translateX, isSwiping, panHandlers } = useSwipe({
    actionWidth: ACTION_WIDTH,
    isOpen,
    onOpenChange: setIsOpen,
  });
  // The term moves against its row, so that it stays readable beside Delete.
  const [termOffset] = useState(() => Animated.multiply(translateX, -1));

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      {(isOpen || isSwiping) && (
        <Pressable
          role="button"
          aria-label={t('words.delete', { term })}
          onPress={() => onDelete(term)}
          className="absolute bottom-0 right-0 top-0 flex-row items-center justify-center gap-2 bg-danger active:opacity-70"
          style={{ width: ACTION_WIDTH }}
        >
          <Icon glyph={Trash2} size={18} tone="background" />
          <AppText
            weight="semibold"
            tone="background"
            maxFontSizeMultiplier={1.4}
          >
            {t('common.delete')}
          </AppText>
        </Pressable>
      )}
      <Animated.View style={{ transform: [{ translateX }] }} {...panHandlers}>
        <Pressable
          role="button"
          aria-expanded={isOpen}
          accessibilityHint={t('words.rowHint')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => onDelete(term)}
          onPress={() => setIsOpen(!isOpen)}
          className="min-h-14 flex-row items-center gap-3 overflow-hidden bg-card px-4 py-2 active:bg-control"
        >
          <View className="flex-1">
            <Animated.View style={{ transform: [{ translateX: termOffset }] }}>
              <AppText weight="medium" className="self-start">
                {term}
              </AppText>
            </Animated.View>
          </View>
          {!isOpen && !isSwiping && (
            <AppText size="caption" tone="mutedText">
              {useCount === 1
                ? t('words.usedOnce')
                : t('words.usedTimes', { count: formatCount(useCount) })}
            </AppText>
          )}
        </Pressable>
      </Animated.View>
    </CardSlice>
  );
});
