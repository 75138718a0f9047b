import MarkdownIt, {
  type StateCore,
  type StateInline,
  type Token,
} from 'markdown-it';

/** Consumes the asterisk of `2*3` as text, so that it starts no emphasis. */
function parseMultiplication(state: StateInline, isSilent: boolean): boolean {
  if (!/^\d\*\d$/.test(state.src.slice(state.pos - 1, state.pos + 2))) {
    return false;
  }
  if (!isSilent) {
    state.pending += '*';
  }
  state.pos += 1;
  return true;
}

/** A link becomes its text and its address, an image its description, and a break a line feed. */
function convertToInertTokens(state: StateCore, tokens: Token[]): Token[] {
  let address = '';

  function createText(content: string): Token {
    return Object.assign(new state.Token('text', '', 0), { content });
  }

  return tokens.flatMap((token, index) => {
    switch (token.type) {
      case 'link_open':
        address = String(token.attrGet('href'));
        return [];
      case 'link_close': {
        const label = tokens[index - 1].content;
        const isAddressShown = [label, `mailto:${label}`].includes(address);
        return isAddressShown ? [] : createText(` (${address})`);
      }
      case 'image':
        return createText(token.content);
      case 'softbreak':
      case 'hardbreak':
        return createText('\n');
      default:
        return token;
    }
  });
}

function normalizeTokens(state: StateCore): void {
  for (const token of state.tokens) {
    if (token.children !== null) {
      token.children = convertToInertTokens(state, token.children);
    } else if (token.type === 'list_item_open') {
      token.attrSet('marker', token.info ? token.info + token.markup : '•');
    } else if (token.type === 'fence' || token.type === 'code_block') {
      token.content = token.content.trimEnd();
    }
  }
}

/**
 * Parses an answer for both the panel and the plain text. It emits no link, image or HTML token,
 * so nothing can load or open an address. A list item has its bullet or number as `marker`.
 */
export const answerParser = new MarkdownIt();

// An address stays as written, and a line such as `[1]: https://example.org` stays in view.
answerParser.normalizeLink = address => address;
answerParser.disable('reference');
answerParser.inline.ruler.before(
  'emphasis',
  'multiplication',
  parseMultiplication,
);
answerParser.core.ruler.push('normalize_tokens', normalizeTokens);
