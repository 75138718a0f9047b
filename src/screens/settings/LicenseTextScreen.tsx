import { AppText } from '../../components/AppText';
import { ScreenScroll, StackScreen } from '../../components/Screen';
import type { RouteProps } from '../navigation/routes';
import { paragraphs, works } from './generated/licenses.json';

export function LicenseTextScreen({ route }: RouteProps<'LicenseText'>) {
  const { name, paragraphIndexes } = works[route.params.index];
  return (
    <StackScreen title={name}>
      <ScreenScroll>
        <AppText size="label" selectable>
          {paragraphIndexes.map(index => paragraphs[index]).join('\n\n')}
        </AppText>
      </ScreenScroll>
    </StackScreen>
  );
}
