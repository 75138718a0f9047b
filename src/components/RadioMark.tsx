import { View } from 'react-native';

interface RadioMarkProps {
  isSelected: boolean;
}

export function RadioMark({ isSelected }: RadioMarkProps) {
  const borderClass = isSelected ? 'border-accent' : 'border-mutedText';
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center rounded-full border-2 ${borderClass}`}
    >
      {isSelected && <View className="h-3 w-3 rounded-full bg-accent" />}
    </View>
  );
}
