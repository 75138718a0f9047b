import { FlatList } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSlice } from '../../components/CardSlice';
import { LinkRow } from '../../components/Row';
import { CONTENT_CLASS, StackScreen } from '../../components/Screen';
import { t } from '../../i18n';
import type { RouteProps } from '../navigation/routes';
import { works } from './generated/licenses.json';

export function LicensesScreen({ navigation }: RouteProps<'Licenses'>) {
  return (
    <StackScreen title={t('licenses.title')}>
      <FlatList
        data={works}
        initialNumToRender={16}
        contentContainerClassName={CONTENT_CLASS}
        ListHeaderComponent={
          <AppText tone="mutedText" className="pb-4 pt-2">
            {t('licenses.introduction')}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === works.length - 1}>
            <LinkRow
              label={item.name}
              description={item.license}
              onPress={() => navigation.navigate('LicenseText', { index })}
            />
          </CardSlice>
        )}
      />
    </StackScreen>
  );
}
