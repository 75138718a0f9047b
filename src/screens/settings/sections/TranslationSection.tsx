import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { LinkRow } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import {
  getLanguageName,
  isTypingLanguage,
} from '../../../languages/language-table';

export function TranslationSection() {
  const navigation = useNavigation();
  const myLang = useStore(useCore().languagePair, pair => pair.myLang);
  const language = getLanguageName(myLang);
  return (
    <Section title={t('settings.translation')}>
      <Card>
        <LinkRow
          label={t('settings.myLanguage')}
          description={language}
          onPress={() => navigation.navigate('MyLanguage')}
        />
      </Card>
      {!isTypingLanguage(myLang) && (
        <Banner
          kind="info"
          glyph={Globe}
          message={t('settings.untypableLanguage', { language })}
        />
      )}
    </Section>
  );
}
