import { Fragment } from 'react';
import type { DiffPart } from '../../../ai/grammar/word-diff';
import { AppText } from '../../../components/AppText';
import { t } from '../../../i18n';
import { DirectionalText } from '../ai/DirectionalText';

/** Keeps a deletion apart from its replacement, which Arabic letters would otherwise join. */
const THIN_SPACE = '\u2009';

interface DiffTextProps {
  parts: readonly DiffPart[];
  correctedText: string;
}

/** Insertions are underlined and deletions struck. The tint makes a changed space visible. */
export function DiffText({ parts, correctedText }: DiffTextProps) {
  return (
    <DirectionalText
      text={correctedText}
      aria-label={t('grammar.diffLabel', { text: correctedText })}
    >
      {parts.map(({ kind, text }, index) => (
        <Fragment key={index}>
          {kind === 'kept' && text}
          {kind === 'deleted' && (
            <AppText testID="deletion" tone="danger" className="line-through">
              {text}
            </AppText>
          )}
          {kind === 'inserted' &&
            parts[index - 1]?.kind === 'deleted' &&
            THIN_SPACE}
          {kind === 'inserted' && (
            <AppText
              testID="insertion"
              tone="success"
              weight="medium"
              className="bg-control underline"
            >
              {text}
            </AppText>
          )}
        </Fragment>
      ))}
    </DirectionalText>
  );
}
