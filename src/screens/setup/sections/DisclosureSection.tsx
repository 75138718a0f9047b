import Cloud from 'lucide-react-native/icons/cloud';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { t } from '../../../i18n';

const NOTES = [
  { name: 'local', glyph: ShieldCheck },
  { name: 'sent', glyph: Cloud },
  { name: 'builtIn', glyph: Keyboard },
] as const;

export function DisclosureSection() {
  return (
    <Section title={t('setup.notesTitle')}>
      <Card>
        {NOTES.map(({ name, glyph }) => (
          <Row
            key={name}
            leading={<Icon glyph={glyph} size={22} tone="accent" />}
            label={t(`setup.note.${name}.title`)}
            description={t(`setup.note.${name}.description`)}
          />
        ))}
      </Card>
    </Section>
  );
}
