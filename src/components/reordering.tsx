import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';
import { t } from '../i18n';
import { IconButton } from './IconButton';
import { SectionAction } from './Section';

interface ReorderActionProps {
  isReordering: boolean;
  onChange: (isReordering: boolean) => void;
}

/** Switches a section's rows between their usual buttons and `MoveButtons`. */
export function ReorderAction({ isReordering, onChange }: ReorderActionProps) {
  return (
    <SectionAction
      label={t(isReordering ? 'companion.done' : 'companion.reorder')}
      onPress={() => onChange(!isReordering)}
    />
  );
}

interface MoveButtonsProps {
  /** Names the item for a screen reader. */
  name: string;
  index: number;
  itemCount: number;
  onMove: (toIndex: number) => void;
}

/** Reorders an item without a gesture. */
export function MoveButtons({
  name,
  index,
  itemCount,
  onMove,
}: MoveButtonsProps) {
  return (
    <View className="flex-row">
      <IconButton
        glyph={ArrowUp}
        label={t('companion.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        glyph={ArrowDown}
        label={t('companion.moveDown', { name })}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}
