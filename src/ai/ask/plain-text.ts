import type { Token } from 'markdown-it';
import { answerParser } from './answer-parser';

const INDENT = '  ';

function getContent({ children, content }: Token): string {
  return children?.map(child => child.content).join('') ?? content;
}

/** The answer without Markdown syntax, for Insert and Copy. A table row is one line. */
export function formatPlainText(markdown: string): string {
  let text = '';
  /** Precedes the next piece of text. */
  let separator = '';
  let listDepth = 0;

  function getBlockSeparator(): string {
    return listDepth === 0 ? '\n\n' : `\n${INDENT.repeat(listDepth)}`;
  }

  for (const token of answerParser.parse(markdown, {})) {
    switch (token.type) {
      case 'list_item_open':
        text += text === '' ? '' : `\n${INDENT.repeat(listDepth)}`;
        text += token.attrGet('marker');
        listDepth += 1;
        separator = ' ';
        break;
      case 'list_item_close':
        listDepth -= 1;
        separator = getBlockSeparator();
        break;
      case 'inline':
      case 'fence':
      case 'code_block':
        text += separator + getContent(token);
        separator = getBlockSeparator();
        break;
      case 'th_close':
      case 'td_close':
        separator = ' | ';
        break;
      case 'tr_close':
        separator = '\n';
        break;
      case 'table_close':
        separator = getBlockSeparator();
        break;
    }
  }
  return text;
}
