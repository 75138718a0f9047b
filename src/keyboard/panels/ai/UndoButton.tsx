import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';

interface UndoButtonProps {
  /** Epoch milliseconds. */
  expiresAt: number;
  onPress: () => void;
}

export function UndoButton({ expiresAt, onPress }: UndoButtonProps) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Button
      variant="secondary"
      size="chip"
      glyph={Undo2}
      label={t('common.undo')}
      onPress={onPress}
    >
      <AppText size="label" tone="mutedText" className="min-w-4 text-center">
        {Math.max(1, Math.ceil((expiresAt - now) / 1000))}
      </AppText>
    </Button>
  );
}
