import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LinkRow, Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';

export function AboutSection() {
  const navigation = useNavigation();
  const { appVersion } = useCore().services.device;
  return (
    <Section title={t('settings.about')}>
      <Card>
        <Row
          label={t('settings.version')}
          status={<AppText tone="mutedText">{appVersion}</AppText>}
        />
        <LinkRow
          label={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
    </Section>
  );
}
