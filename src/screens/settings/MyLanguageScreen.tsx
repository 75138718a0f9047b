import { useState } from 'react';
import { useStore } from 'zustand';
import { RadioMark } from '../../components/RadioMark';
import { Row } from '../../components/Row';
import { StackScreen } from '../../components/Screen';
import { useCore } from '../../core/CoreProvider';
import { t } from '../../i18n';
import {
  getLanguageName,
  searchLanguages,
} from '../../languages/language-table';
import type { RouteProps } from '../navigation/routes';
import { LanguageList } from './components/LanguageList';
import { formatNativeName } from './language-labels';

export function MyLanguageScreen({ navigation }: RouteProps<'MyLanguage'>) {
  const { languagePair } = useCore();
  const myLang = useStore(languagePair, pair => pair.myLang);
  // Listed first. It stays there during the closing transition.
  const [initialLang] = useState(myLang);

  function findLanguages(query: string) {
    const codes = searchLanguages(query);
    return query === '' ? [...new Set([initialLang, ...codes])] : codes;
  }

  return (
    <StackScreen title={t('settings.myLanguage')}>
      <LanguageList
        findLanguages={findLanguages}
        noMatchMessage={t('typingLanguages.noMatchMessage')}
        renderRow={code => (
          <Row
            role="radio"
            aria-checked={code === myLang}
            label={getLanguageName(code)}
            description={formatNativeName(code)}
            trailing={<RadioMark isSelected={code === myLang} />}
            onPress={() => {
              languagePair.update({ myLang: code });
              navigation.goBack();
            }}
          />
        )}
      />
    </StackScreen>
  );
}
