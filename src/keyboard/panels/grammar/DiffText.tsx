import type { DiffPart } from '../../../ai/grammar/word-diff';
import { AppText } from '../../../components/AppText';
import { t } from '../../../i18n';
import { DirectionalText } from '../shared/DirectionalText';

/** Keeps a deletion apart from its replacement, which Arabic letters would otherwise join. */
const THIN_SPACE = '\u2009';

interface PartTextProps {
  part: DiffPart;
  followsDeletion: boolean;
}

/** Insertions are underlined and deletions struck. The tint makes an inserted space visible. */
function PartText({ part: { kind, text }, followsDeletion }: PartTextProps) {
  if (kind === 'kept') {
    return text;
  }
  // The space after a changed word is left unmarked, so that the mark does not reach the next word.
  const markedText = text.trimEnd() || text;
  return (
    <>
      {followsDeletion && THIN_SPACE}
      {kind === 'deleted' ? (
        <AppText testID="deletion" tone="danger" className="line-through">
          {markedText}
        </AppText>
      ) : (
        <AppText
          testID="insertion"
          tone="success"
          weight="medium"
          className="bg-control underline"
        >
          {markedText}
        </AppText>
      )}
      {text.slice(markedText.length)}
    </>
  );
}

interface DiffTextProps {
  parts: readonly DiffPart[];
  correctedText: string;
}

export function DiffText({ parts, correctedText }: DiffTextProps) {
  return (
    <DirectionalText
      text={correctedText}
      aria-label={t('grammar.diffLabel', { text: correctedText })}
    >
      {parts.map((part, index) => (
        <PartText
          key={index}
          part={part}
          followsDeletion={parts[index - 1]?.kind === 'deleted'}
        />
      ))}
    </DirectionalText>
  );
}
