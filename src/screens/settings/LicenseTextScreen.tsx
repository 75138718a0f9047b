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
        <View tabIndex={0}>
          <AppText size="label" selectable>
            {paragraphIndexes.map(index => paragraphs[index]).join('\n\n')}
          </AppText>
        </View>
      </ScreenScroll>
    </StackScreen>
  );
}
