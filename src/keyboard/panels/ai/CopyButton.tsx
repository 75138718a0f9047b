import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ComponentProps, useState } from 'react';
import { Button } from '../../../components/Button';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';

interface CopyButtonProps
  extends Pick<
    ComponentProps<typeof Button>,
    'variant' | 'size' | 'className'
  > {
  text: string;
}

export function CopyButton({ text, ...props }: CopyButtonProps) {
  const { services } = useCore();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const isCopied = copiedText === text;

  function copyText() {
    services.clipboard.writeText(text);
    setCopiedText(text);
  }

  return (
    <Button
      glyph={isCopied ? Check : Copy}
      label={t(isCopied ? 'ai.copied' : 'ai.copy')}
      onPress={copyText}
      {...props}
    />
  );
}
