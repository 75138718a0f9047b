import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { Card, Divider } from '../../../components/Card';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { useAction } from '../../../components/hooks/useAction';
import { Icon } from '../../../components/Icon';
import { ReorderAction } from '../../../components/reordering';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { formatCount } from '../../format';
import { type Drag, DraggableRow } from '../components/DraggableRow';
import { PinRow } from '../components/PinRow';

/** Pins have no limit, and the learned words follow them, so they are shown a page at a time. */
const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 25;

interface PinnedSectionProps {
  /** The screen owns the drag, because it must not scroll during one. */
  drag: Drag | null;
  onDragChange: (drag: Drag | null) => void;
}

export function PinnedSection({ drag, onDragChange }: PinnedSectionProps) {
  const { history } = useCore().clipboard;
  const navigation = useNavigation();
  const { status, pinned } = useStore(history.state);
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const [isReorderOn, setIsReorderOn] = useState(false);
  const { run, error } = useAction();
  const visiblePins = pinned.slice(0, visibleCount);
  const hiddenCount = pinned.length - visiblePins.length;
  const canReorder = pinned.length > 1;

  async function movePin(id: string, toIndex: number) {
    setVisibleCount(Math.max(visibleCount, toIndex + 1));
    await run(() => history.movePinned(id, toIndex));
    onDragChange(null);
  }

  if (status === 'unavailable' || status === 'keyLost') {
    return null;
  }
  return (
    <Section
      title={t('pins.title')}
      accessory={
        canReorder && (
          <ReorderAction isReordering={isReorderOn} onChange={setIsReorderOn} />
        )
      }
    >
      {error !== null && (
        <Banner kind="error" message={t('companion.changeFailed')} />
      )}
      <Card>
        {status === 'loading' ? (
          <LoadingState />
        ) : (
          <View>
            {pinned.length === 0 && (
              <>
                <EmptyState
                  glyph={Pin}
                  title={t('pins.empty')}
                  message={t('pins.emptyMessage')}
                />
                <Divider />
              </>
            )}
            {visiblePins.map((entry, index) => (
              <DraggableRow
                key={entry.id}
                index={index}
                rowCount={visiblePins.length}
                drag={drag}
                onDragChange={onDragChange}
                onDrop={toIndex => movePin(entry.id, toIndex)}
              >
                <PinRow
                  entry={entry}
                  index={index}
                  pinCount={pinned.length}
                  isReordering={isReorderOn && canReorder}
                  onMove={toIndex => movePin(entry.id, toIndex)}
                />
              </DraggableRow>
            ))}
            <Row
              label={t('pins.add')}
              tone="accent"
              leading={<Icon glyph={Plus} tone="accent" />}
              onPress={() => navigation.navigate('EditPin', {})}
            />
          </View>
        )}
        {hiddenCount > 0 && (
          <Row
            label={t('pins.showMore', { count: formatCount(hiddenCount) })}
            leading={<Icon glyph={ChevronDown} tone="mutedText" />}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </Section>
  );
}
