import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenScroll, StackScreen } from '../../components/Screen';
import type { RouteProps } from '../navigation/routes';
import { paragraphs, works } from './generated/licenses.json';

export function LicenseTextScreen({ route }: RouteProps<'LicenseText'>) {
  const { name, paragraphIndexes } = works[route.params.index];
  return (
    <StackScreen title={name}>
      <ScreenScroll>
        {/* Focusable, so that a hardware keyboard can scroll the text. */}
        <View tabIndex={0} className="gap-4">
          {paragraphIndexes.map((paragraphIndex, position) => (
            <AppText key={position} size="label" selectable>
              {paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </View>
      </ScreenScroll>
    </StackScreen>
  );
}
