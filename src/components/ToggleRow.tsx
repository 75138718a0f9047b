import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { Row } from './Row';

const THUMB_TRAVEL = 20;

interface ToggleRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function ToggleRow({
  label,
  description,
  value,
  onChange,
}: ToggleRowProps) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      label={label}
      description={description}
      onPress={() => onChange(!value)}
      trailing={<ToggleTrack isOn={value} />}
    />
  );
}

function ToggleTrack({ isOn }: { isOn: boolean }) {
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));
  useEffect(() => {
    Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: 140,
      useNativeDriver: true,
    }).start();
  }, [translateX, thumbOffset]);

  const trackClass = isOn
    ? 'border-accent bg-accent'
    : 'border-mutedText bg-control';
  const thumbClass = isOn ? 'bg-onAccent' : 'bg-mutedText';
  return (
    <View
      className={`h-[30px] w-[50px] justify-center rounded-full border px-[3px] ${trackClass}`}
    >
      <Animated.View style={{ transform: [{ translateX }] }}>
        <View className={`h-[22px] w-[22px] rounded-full ${thumbClass}`} />
      </Animated.View>
    </View>
  );
}
