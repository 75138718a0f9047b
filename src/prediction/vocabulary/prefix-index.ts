import { insertRanked, removeItem, takeMatches } from './ranked-list';
import type { WordRow } from './rows';

/** A node with more words than this gets children, which bounds the scan of any lookup. */
const MAX_LEAF_SIZE = 48;

interface PrefixNode {
  /** Every word under the node's prefix, most used first. Unused at the root. */
  words: WordRow[];
  /** By the next character. Null for a leaf. */
  children: Map<string, PrefixNode> | null;
}

function addToChild(parent: PrefixNode, depth: number, word: WordRow): void {
  if (!parent.children || depth >= word.key.length) {
    return;
  }
  const child = parent.children.get(word.key[depth]) ?? {
    words: [],
    children: null,
  };
  parent.children.set(word.key[depth], child);
  insertRanked(child.words, word);

  if (child.children) {
    addToChild(child, depth + 1, word);
  } else if (child.words.length > MAX_LEAF_SIZE) {
    child.children = new Map();
    // Reversed, because a later insertion ranks ahead of an equal count.
    for (const member of [...child.words].reverse()) {
      addToChild(child, depth + 1, member);
    }
  }
}

/** A burst trie that returns the most used words with a prefix without visiting the others. */
export class PrefixIndex {
  private readonly root: PrefixNode = { words: [], children: new Map() };

  /** `word.count` must not change while the word is in the index. */
  add(word: WordRow): void {
    addToChild(this.root, 0, word);
  }

  remove(word: WordRow): void {
    let node = this.root.children?.get(word.key[0]);
    for (let depth = 1; node; depth++) {
      removeItem(node.words, word);
      node = node.children?.get(word.key[depth]);
    }
  }

  /** Most used first. An empty `prefix` matches nothing. */
  find(prefix: string, maxCount: number): WordRow[] {
    let node: PrefixNode | undefined = this.root;
    for (let depth = 0; node?.children && depth < prefix.length; depth++) {
      node = node.children.get(prefix[depth]);
    }
    return takeMatches(node?.words ?? [], maxCount, word =>
      word.key.startsWith(prefix),
    );
  }
}
