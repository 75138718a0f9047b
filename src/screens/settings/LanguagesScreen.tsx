import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MoveButtons, ReorderAction } from '../../components/reordering';
import { Row } from '../../components/Row';
import { ScreenScroll, StackScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { getLanguageName } from '../../languages/language-table';
import type { RouteProps } from '../navigation/routes';
import { SaveFailureBanner } from './components/SaveFailureBanner';
import { useTypingLanguages } from './hooks/useTypingLanguages';
import { describeTypingLanguage } from './language-labels';

export function LanguagesScreen({ navigation }: RouteProps<'Languages'>) {
  const { codes, moveLanguage, removeLanguage } = useTypingLanguages();
  const [isReordering, setIsReordering] = useState(false);
  const hasSeveral = codes.length > 1;
  return (
    <StackScreen title={t('typingLanguages.title')}>
      <ScreenScroll>
        <Section
          title={t('typingLanguages.section')}
          accessory={
            hasSeveral && (
              <ReorderAction
                isReordering={isReordering}
                onChange={setIsReordering}
              />
            )
          }
          footer={hasSeveral ? t('typingLanguages.footer') : undefined}
        >
          <Card>
            {codes.map((code, index) => {
              const name = getLanguageName(code);
              const controls = isReordering ? (
                <MoveButtons
                  name={name}
                  index={index}
                  itemCount={codes.length}
                  onMove={toIndex => moveLanguage(code, toIndex)}
                />
              ) : (
                <IconButton
                  glyph={Trash2}
                  label={t('companion.remove', { name })}
                  onPress={() => removeLanguage(code)}
                />
              );
              return (
                <Row
                  key={code}
                  label={name}
                  description={describeTypingLanguage(code)}
                  status={
                    hasSeveral && <View className="-mr-3">{controls}</View>
                  }
                />
              );
            })}
            <Row
              label={t('typingLanguages.add')}
              tone="accent"
              leading={<Icon glyph={Plus} tone="accent" />}
              onPress={() => navigation.navigate('AddLanguage')}
            />
          </Card>
        </Section>
        <Banner kind="info" message={t('typingLanguages.untypable')} />
      </ScreenScroll>
      <SaveFailureBanner />
    </StackScreen>
  );
}
