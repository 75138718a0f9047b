import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, {
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { answerParser } from '../../../ai/ask/answer-parser';
import { AppText } from '../../../components/AppText';
import { isRightToLeftText } from '../../../languages/scripts';
import type { Palette } from '../../../theme/palettes';
import { useTheme } from '../../../theme/ThemeProvider';
import { DirectionalText } from '../shared/DirectionalText';

const BLOCK_GAP = 6;

function createStyles(colors: Palette) {
  const bold = { fontFamily: 'Inter-Bold' };
  const heading = { ...bold, marginTop: 4 };
  const cell = { flex: 1, paddingVertical: 4, paddingRight: 8 };
  const rule = { borderBottomWidth: 1, borderColor: colors.border };
  return StyleSheet.create({
    body: { gap: BLOCK_GAP },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    paragraph: {},
    bullet_list: { gap: BLOCK_GAP },
    ordered_list: { gap: BLOCK_GAP },
    blockquote: {
      gap: BLOCK_GAP,
      paddingLeft: 12,
      borderLeftWidth: 2,
      borderColor: colors.mutedText,
    },
    hr: rule,
    table: {},
    tr: { ...rule, flexDirection: 'row' },
    th: { ...cell, ...bold },
    td: cell,
    strong: bold,
    em: { fontStyle: 'italic' },
    s: { textDecorationLine: 'line-through' },
    code_inline: { backgroundColor: colors.control },
  });
}

function getNodeText({ content, children }: ASTNode): string {
  return content || children.map(getNodeText).join('');
}

const renderCodeBlock: RenderFunction = node => (
  <View key={node.key} className="rounded-lg bg-control px-2.5 py-1.5">
    <AppText size="label">{node.content}</AppText>
  </View>
);

/** The library's own rules for these nodes ignore the text direction and the font scale cap. */
const RULES: RenderRules = {
  textgroup: (node, children) => (
    <DirectionalText key={node.key} text={getNodeText(node)}>
      {children}
    </DirectionalText>
  ),
  list_item: (node, children) => (
    <View
      key={node.key}
      className={
        isRightToLeftText(getNodeText(node)) ? 'flex-row-reverse' : 'flex-row'
      }
    >
      <AppText tone="mutedText" className="min-w-6 px-1 text-center">
        {node.attributes.marker}
      </AppText>
      <View className="flex-1 gap-1.5">{children}</View>
    </View>
  ),
  fence: renderCodeBlock,
  code_block: renderCodeBlock,
};

interface AnswerTextProps {
  markdown: string;
}

export function AnswerText({ markdown }: AnswerTextProps) {
  const { colors } = useTheme();
  const styles = useMemo(() => createStyles(colors), [colors]);
  return (
    <Markdown
      markdownit={answerParser}
      rules={RULES}
      style={styles}
      mergeStyle={false}
    >
      {markdown}
    </Markdown>
  );
}
