import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { LinkRow } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ToggleRow } from '../../../components/ToggleRow';
import { t } from '../../../i18n';
import { useSetting } from '../hooks/useSetting';
import { formatNativeName } from '../language-labels';

const TOGGLE_KEYS = [
  'autoCap',
  'autoCorrect',
  'prediction',
  'learning',
] as const;

export function TypingSection() {
  const navigation = useNavigation();
  const [typingLanguages] = useSetting('typingLanguages');
  return (
    <Section title={t('settings.typing')}>
      <Card>
        <LinkRow
          label={t('typingLanguages.title')}
          description={typingLanguages.map(formatNativeName).join(', ')}
          onPress={() => navigation.navigate('Languages')}
        />
        {TOGGLE_KEYS.map(key => (
          <TypingToggle key={key} settingKey={key} />
        ))}
      </Card>
    </Section>
  );
}

interface TypingToggleProps {
  settingKey: (typeof TOGGLE_KEYS)[number];
}

function TypingToggle({ settingKey }: TypingToggleProps) {
  const [value, setValue] = useSetting(settingKey);
  return (
    <ToggleRow
      label={t(`settings.${settingKey}`)}
      description={t(`settings.${settingKey}.description`)}
      value={value}
      onChange={setValue}
    />
  );
}
