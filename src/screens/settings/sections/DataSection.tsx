import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LinkRow, Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { t } from '../../../i18n';
import { useScreenshotsFolder } from '../hooks/useScreenshotsFolder';

const FOLDER_BUTTON_LABELS = {
  off: 'settings.screenshots.choose',
  on: 'settings.screenshots.revoke',
  lost: 'settings.screenshots.grant',
} as const;

export function DataSection() {
  const navigation = useNavigation();
  const folder = useScreenshotsFolder();
  return (
    <Section title={t('settings.data')}>
      <Card>
        <LinkRow
          label={t('privacy.title')}
          description={t('settings.privacyDescription')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          label={t('settings.screenshots')}
          description={t(`settings.screenshots.${folder.status}`)}
          status={
            <Button
              variant={folder.status === 'lost' ? 'primary' : 'secondary'}
              size="chip"
              label={t(FOLDER_BUTTON_LABELS[folder.status])}
              isBusy={folder.isBusy}
              onPress={folder.status === 'on' ? folder.revoke : folder.choose}
            />
          }
        />
        {folder.status === 'lost' && (
          <Row
            label={t('settings.screenshots.forget')}
            onPress={folder.revoke}
          />
        )}
      </Card>
      {folder.hasFailed && (
        <Banner kind="error" message={t('companion.changeFailed')} />
      )}
    </Section>
  );
}
