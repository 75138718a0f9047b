import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { type AiFailure, REMEDIES } from '../../../ai/failure';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { t } from '../../../i18n';
import { useKeyboard } from '../../keyboard-context';
import type { Notice } from '../../keyboard-model';
import { getRemedyLink } from './failure-notice';
import { StatusCard } from './StatusCard';

interface FailureCardProps {
  failure: AiFailure;
  onRetry: () => void;
  /** Replaces the button that closes the panel. */
  exit?: Notice['action'];
}

export function FailureCard({ failure, onRetry, exit }: FailureCardProps) {
  const { core, activePanel } = useKeyboard();
  const link = getRemedyLink(core, failure);
  const isAboutField =
    failure === 'emptyField' || failure === 'selectionRequired';
  return (
    <StatusCard
      icon={
        <Icon
          glyph={isAboutField ? TextCursorInput : CircleAlert}
          tone={isAboutField ? 'accent' : 'warning'}
        />
      }
      title={t(`failure.${failure}`)}
      detail={t(`failure.${failure}.detail`)}
    >
      <Button
        variant="secondary"
        size="chip"
        label={t('ai.backToKeys')}
        onPress={() => activePanel.setState(null)}
        {...exit}
      />
      {REMEDIES[failure].canRetry && (
        <Button
          variant={link ? 'secondary' : 'primary'}
          size="chip"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
      {link && <Button size="chip" {...link} />}
    </StatusCard>
  );
}
