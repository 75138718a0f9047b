import Languages from 'lucide-react-native/icons/languages';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';

/** Keyglot's icon: a keycap. */
export function AppMark() {
  return (
    <View className="mb-2 h-[60px] w-14">
      <View className="absolute bottom-0 h-14 w-14 rounded-2xl bg-accent opacity-60" />
      <View className="h-14 w-14 items-center justify-center rounded-2xl bg-accent">
        <Icon glyph={Languages} size={30} tone="onAccent" />
      </View>
    </View>
  );
}
