import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';

export interface Drag {
  fromIndex: number;
  toIndex: number;
}

interface DraggableRowProps {
  index: number;
  /** All rows are equally high. */
  rowCount: number;
  drag: Drag | null;
  onDragChange: (drag: Drag | null) => void;
  onDrop: (toIndex: number) => void;
  children: ReactNode;
}

/** How many rows the row at `index` moves to make room for the dragged one: -1, 0 or 1. */
function getRowShift(index: number, drag: Drag | null): number {
  if (drag !== null && index > drag.fromIndex && index <= drag.toIndex) {
    return -1;
  }
  return drag !== null && index < drag.fromIndex && index >= drag.toIndex
    ? 1
    : 0;
}

/** A row that is reordered by dragging its handle. */
export function DraggableRow(props: DraggableRowProps) {
  const { index, drag, children } = props;
  const [rowHeight, setRowHeight] = useState(0);
  const [dragOffset] = useState(() => new Animated.Value(0));
  // A PanResponder keeps its gesture state, so one instance has to outlive the renders of a drag.
  const latest = useRef({ ...props, rowHeight });
  useEffect(() => {
    latest.current = { ...props, rowHeight };
  });

  const [{ panHandlers }] = useState(() => {
    function followFinger(dy: number): Drag {
      const { index: fromIndex, rowCount, rowHeight: height } = latest.current;
      const position = Math.max(
        0,
        Math.min(rowCount - 1, fromIndex + dy / height),
      );
      dragOffset.setValue((position - fromIndex) * height);
      return { fromIndex, toIndex: Math.round(position) };
    }
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => latest.current.onDragChange(followFinger(0)),
      onPanResponderMove: (_event, { dy }) => {
        const nextDrag = followFinger(dy);
        if (nextDrag.toIndex !== latest.current.drag?.toIndex) {
          latest.current.onDragChange(nextDrag);
        }
      },
      onPanResponderRelease: (_event, { dy }) =>
        latest.current.onDrop(followFinger(dy).toIndex),
      onPanResponderTerminate: () => latest.current.onDragChange(null),
    });
  });

  const isDragged = drag?.fromIndex === index;
  const translateY = isDragged
    ? dragOffset
    : getRowShift(index, drag) * rowHeight;
  return (
    <Animated.View
      onLayout={event => setRowHeight(event.nativeEvent.layout.height)}
      style={{ zIndex: Number(isDragged), transform: [{ translateY }] }}
    >
      <View className={`flex-row ${isDragged ? 'bg-control' : 'bg-card'}`}>
        <View
          testID="drag-handle"
          className="w-12 items-center justify-center"
          {...panHandlers}
        >
          <Icon glyph={GripVertical} size={18} tone="mutedText" />
        </View>
        {children}
      </View>
      <Divider />
    </Animated.View>
  );
}
