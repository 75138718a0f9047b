import { Button } from '../../../components/Button';
import { Spinner } from '../../../components/Spinner';
import { t } from '../../../i18n';
import { StatusCard } from './StatusCard';

interface LoadingCardProps {
  title: string;
  onCancel: () => void;
}

export function LoadingCard({ title, onCancel }: LoadingCardProps) {
  return (
    <StatusCard icon={<Spinner />} title={title}>
      <Button
        variant="secondary"
        size="chip"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </StatusCard>
  );
}
