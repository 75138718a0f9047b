import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { MAX_RECENT_COUNT, RETENTION_DAYS } from '../../../clipboard/limits';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ToggleRow } from '../../../components/ToggleRow';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { useSetting } from '../../settings/hooks/useSetting';

function describeRecentCount(count: number): string {
  if (count === 0) {
    return t('privacy.clearHistoryEmpty');
  }
  return t(
    count === 1 ? 'privacy.clearHistoryOne' : 'privacy.clearHistoryMany',
    { count },
  );
}

export function ClipboardSection() {
  const { history } = useCore().clipboard;
  const navigation = useNavigation();
  const { status, recent } = useStore(history.state);
  const [isAutoTranslateOn, setIsAutoTranslateOn] = useSetting(
    'autoTranslateClipboard',
  );
  const isUnreadable = status === 'unavailable' || status === 'keyLost';

  useEffect(() => {
    history.load();
  }, [history]);

  return (
    <Section
      title={t('privacy.clipboard')}
      footer={t('privacy.retention', {
        count: MAX_RECENT_COUNT,
        days: RETENTION_DAYS,
      })}
    >
      {status === 'unavailable' && (
        <Banner
          kind="error"
          message={t('privacy.historyUnavailable')}
          action={{ label: t('common.retry'), onPress: () => history.load() }}
        />
      )}
      {status === 'keyLost' && (
        <Banner kind="error" message={t('privacy.historyKeyLost')} />
      )}
      <Card>
        <ToggleRow
          label={t('privacy.autoTranslate')}
          description={t('privacy.autoTranslateDescription')}
          value={isAutoTranslateOn}
          onChange={setIsAutoTranslateOn}
        />
        {status === 'ready' && (
          <Row
            label={t('privacy.clearHistory')}
            description={describeRecentCount(recent.length)}
            tone={recent.length > 0 ? 'danger' : 'mutedText'}
            disabled={recent.length === 0}
            onPress={() => navigation.navigate('ClearHistory')}
          />
        )}
        {isUnreadable && (
          <Row
            label={t('privacy.resetHistory')}
            tone="danger"
            onPress={() => navigation.navigate('ResetHistory')}
          />
        )}
      </Card>
    </Section>
  );
}
