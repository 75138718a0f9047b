import Plus from 'lucide-react-native/icons/plus';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { StackScreen } from '../../components/Screen';
import { t } from '../../i18n';
import {
  getLanguageName,
  isTypingLanguage,
  searchLanguages,
} from '../../languages/language-table';
import type { RouteProps } from '../navigation/routes';
import { LanguageList } from './components/LanguageList';
import { useTypingLanguages } from './hooks/useTypingLanguages';
import { describeTypingLanguage } from './language-labels';

export function AddLanguageScreen({ navigation }: RouteProps<'AddLanguage'>) {
  const { codes, addLanguage } = useTypingLanguages();
  return (
    <StackScreen title={t('typingLanguages.add')}>
      <LanguageList
        findLanguages={query =>
          searchLanguages(query)
            .filter(isTypingLanguage)
            .filter(code => !codes.includes(code))
        }
        noMatchMessage={`${t('typingLanguages.noMatchMessage')} ${t(
          'typingLanguages.untypable',
        )}`}
        renderRow={code => (
          <Row
            label={getLanguageName(code)}
            description={describeTypingLanguage(code)}
            trailing={<Icon glyph={Plus} tone="accent" />}
            onPress={() => {
              addLanguage(code);
              navigation.goBack();
            }}
          />
        )}
      />
    </StackScreen>
  );
}
