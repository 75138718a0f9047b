import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

export interface AnswerSpan {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isStruck?: boolean;
  isCode?: boolean;
}

/** One paragraph of an answer. Nested Markdown is flattened into `depth` and `marker`. */
export interface AnswerBlock {
  kind: 'paragraph' | 'heading' | 'quote' | 'code';
  spans: AnswerSpan[];
  /** The number of lists around the block. */
  depth: number;
  /** The bullet or number on the first block of a list item. */
  marker?: string;
}

type SpanStyle = Omit<AnswerSpan, 'text'>;

/** The lexer has no extensions, so every token is one of the built-in types. */
function narrowTokens(tokens: Token[] = []): MarkedToken[] {
  return tokens as MarkedToken[];
}

/** A link becomes text with its address in view; an image becomes its description. */
function parseSpans(tokens?: Token[], style: SpanStyle = {}): AnswerSpan[] {
  return narrowTokens(tokens).flatMap((token, index, siblings) => {
    switch (token.type) {
      case 'strong':
        return parseSpans(token.tokens, { ...style, isBold: true });
      case 'em':
        // Asterisks that follow a digit multiply, as in `2*3*4`.
        return /\d$/.test(siblings[index - 1]?.raw ?? '')
          ? [{ ...style, text: token.raw }]
          : parseSpans(token.tokens, { ...style, isItalic: true });
      case 'del':
        // Answers use a single tilde for "about", as in `~5 to ~10`.
        return token.raw.startsWith('~~')
          ? parseSpans(token.tokens, { ...style, isStruck: true })
          : [{ ...style, text: token.raw }];
      case 'codespan':
        return [{ ...style, isCode: true, text: token.text }];
      case 'link':
        return token.href.endsWith(token.text)
          ? [{ ...style, text: token.text }]
          : [
              ...parseSpans(token.tokens, style),
              { ...style, text: ` (${token.href})` },
            ];
      case 'br':
        return [{ text: '\n' }];
      default:
        return [{ ...style, text: 'text' in token ? token.text : token.raw }];
    }
  });
}

function parseList(list: Tokens.List, depth: number): AnswerBlock[] {
  return list.items.flatMap((item, itemIndex) => {
    const marker = list.ordered ? `${Number(list.start) + itemIndex}.` : '•';
    return parseBlocks(item.tokens, depth + 1).map((block, index) =>
      index === 0 ? { ...block, marker } : block,
    );
  });
}

/** The keyboard is too narrow for columns, so each row is one line. */
function parseTable(table: Tokens.Table, depth: number): AnswerBlock {
  const spans = [table.header, ...table.rows].flatMap((cells, rowIndex) =>
    cells.flatMap((cell, columnIndex) => [
      { text: columnIndex === 0 ? '\n' : ' | ' },
      ...parseSpans(cell.tokens, { isBold: rowIndex === 0 }),
    ]),
  );
  return { kind: 'paragraph', spans: spans.slice(1), depth };
}

function parseBlocks(tokens: Token[], depth: number): AnswerBlock[] {
  return narrowTokens(tokens).flatMap<AnswerBlock>(token => {
    switch (token.type) {
      case 'heading':
        return { kind: 'heading', spans: parseSpans(token.tokens), depth };
      case 'paragraph':
      case 'text':
        return { kind: 'paragraph', spans: parseSpans(token.tokens), depth };
      case 'code':
      case 'html':
        return { kind: 'code', spans: [{ text: token.text.trimEnd() }], depth };
      case 'blockquote':
        return parseBlocks(token.tokens, depth).map(block => ({
          ...block,
          kind: 'quote',
        }));
      case 'list':
        return parseList(token, depth);
      case 'table':
        return parseTable(token, depth);
      default:
        return [];
    }
  });
}

/** Parses Markdown into inert text: nothing in the result can load or open an address. */
export function parseAnswer(markdown: string): AnswerBlock[] {
  const blocks = parseBlocks(Lexer.lex(markdown), 0);
  // An answer such as `42.` is an empty list item to Markdown.
  return blocks.length > 0
    ? blocks
    : [{ kind: 'paragraph', spans: [{ text: markdown }], depth: 0 }];
}

export function getBlockText({ spans }: AnswerBlock): string {
  return spans.map(span => span.text).join('');
}

/** The answer without Markdown syntax, for Insert and Copy. */
export function formatPlainText(blocks: readonly AnswerBlock[]): string {
  return blocks
    .map((block, index) => {
      const { depth, marker } = block;
      const separator = depth > 0 ? '\n' : '\n\n';
      const prefix = marker
        ? `${'  '.repeat(depth - 1)}${marker} `
        : '  '.repeat(depth);
      return (index === 0 ? '' : separator) + prefix + getBlockText(block);
    })
    .join('');
}
