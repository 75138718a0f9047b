import type { CopiedText } from '../../clipboard/types';

const MAX_CLIP_AGE_MS = 5 * 60_000;

const ASCII_TOKEN = /^[!-~]+$/;
/** One word as it appears in a chat: `Hola`, `merci!`, `c'est`, `"ciao"`. */
const PLAIN_WORD = /^["'(]?[a-z]+(?:'[a-z]+)?[.,!?"')]*$/i;

/** True for one ASCII token with a digit or a symbol inside it: a password, a code or a link. */
export function looksLikeSecret(text: string): boolean {
  const token = text.trim();
  return ASCII_TOKEN.test(token) && !PLAIN_WORD.test(token);
}

export function isTranslatable(clip: CopiedText | null): clip is CopiedText {
  return clip !== null && !clip.isOwn && clip.text.trim() !== '';
}

export function isRecent(clip: CopiedText): boolean {
  return Date.now() - clip.copiedAt < MAX_CLIP_AGE_MS;
}
