import type { CopiedText } from '../../clipboard/types';

const MAX_CLIP_AGE_MS = 5 * 60_000;

const ASCII_TOKEN = /^[!-~]+$/;
/** One word as it appears in a chat: `Hola`, `merci!`, `c'est`, `"ciao"`. */
const PLAIN_WORD = /^["'(]?[a-z]+(?:'[a-z]+)?[.,!?"')]*$/i;

const LETTER = /\p{L}/u;

function isWord(token: string): boolean {
  return ASCII_TOKEN.test(token) ? PLAIN_WORD.test(token) : LETTER.test(token);
}

/** False for a password, a code, a link, a card number or emoji alone. */
export function containsWord(text: string): boolean {
  return text.split(/\s+/).some(isWord);
}

export function isTranslatable(clip: CopiedText | null): clip is CopiedText {
  return clip !== null && !clip.isOwn && clip.text.trim() !== '';
}

export function isRecent(clip: CopiedText): boolean {
  return Date.now() - clip.copiedAt < MAX_CLIP_AGE_MS;
}
