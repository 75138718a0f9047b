import { View } from 'react-native';
import {
  type AnswerBlock,
  type AnswerSpan,
  getBlockText,
} from '../../../ai/ask/answer';
import { AppText } from '../../../components/AppText';
import { isRightToLeftText } from '../../../languages/scripts';
import { DirectionalText } from '../ai/DirectionalText';

/** In dp, for each level of a nested list. */
const INDENT_WIDTH = 20;

const BLOCK_CLASSES = {
  paragraph: '',
  heading: 'mt-1',
  quote: 'border-l-2 border-mutedText pl-3',
  code: 'rounded-lg bg-control px-2.5 py-1.5',
};

function getSpanClasses({ isItalic, isStruck, isCode }: AnswerSpan): string {
  return [
    isItalic && 'italic',
    isStruck && 'line-through',
    isCode && 'bg-control',
  ]
    .filter(Boolean)
    .join(' ');
}

interface BlockProps {
  block: AnswerBlock;
}

function Block({ block }: BlockProps) {
  const { kind, spans, depth, marker } = block;
  const text = getBlockText(block);
  const directionClass = isRightToLeftText(text)
    ? 'flex-row-reverse'
    : 'flex-row';
  return (
    <View className={`${directionClass} ${BLOCK_CLASSES[kind]}`}>
      {depth > 0 && <View style={{ width: (depth - 1) * INDENT_WIDTH }} />}
      {depth > 0 && (
        <AppText tone="mutedText" className="min-w-6 px-0.5 text-center">
          {marker}
        </AppText>
      )}
      <DirectionalText text={text} className="flex-1">
        {spans.map((span, index) => (
          <AppText
            key={index}
            weight={span.isBold || kind === 'heading' ? 'bold' : 'regular'}
            className={getSpanClasses(span)}
          >
            {span.text}
          </AppText>
        ))}
      </DirectionalText>
    </View>
  );
}

interface AnswerTextProps {
  blocks: readonly AnswerBlock[];
}

export function AnswerText({ blocks }: AnswerTextProps) {
  return (
    <View className="gap-1.5">
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}
