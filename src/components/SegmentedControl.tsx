import { Pressable, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

const SURFACES = {
  // The options wrap when large text leaves no room for them on one line.
  card: {
    trackClass: 'flex-wrap bg-background',
    optionClass: 'min-h-10 min-w-20 grow',
  },
  screen: { trackClass: 'min-h-12 bg-card', optionClass: 'flex-1' },
  keyboard: { trackClass: 'min-h-10 bg-card', optionClass: 'flex-1' },
};

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** What the control sits on. */
  surface?: keyof typeof SURFACES;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  surface = 'card',
  className = '',
}: SegmentedControlProps<Value>) {
  const { hasOutlines } = useTheme();
  const { trackClass, optionClass } = SURFACES[surface];
  const selectedClass = hasOutlines
    ? 'border border-accent bg-control'
    : 'bg-control';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-xl p-1 ${trackClass} ${className}`}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 4, bottom: 4 }}
            className={`${optionClass} items-center justify-center rounded-lg px-0.5 active:opacity-70 ${
              isSelected ? selectedClass : ''
            }`}
          >
            <AppText
              size="label"
              weight={isSelected ? 'semibold' : 'regular'}
              tone={isSelected ? 'text' : 'mutedText'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
