import { LinkifyIt } from 'linkify-it';
import { findMissingNumbers } from './number-check';

/** A Latin name ends where another script begins, since Chinese or Korean text may touch it. */
const MENTION = /(?<![\w@])@(?:[\wÀ-ɏ]+(?:\.[\wÀ-ɏ]+)*|[\p{L}\p{M}\p{N}_]+)/gu;

const linkFinder = new LinkifyIt({ fuzzyLink: true });

/** True when `text` contains `detail` and no Latin letter or digit extends it. */
function containsDetail(text: string, detail: string): boolean {
  const parts = text.toLowerCase().split(detail.toLowerCase());
  return parts
    .slice(1)
    .some((after, index) => !/^\w/.test(after) && !/\w$/.test(parts[index]));
}

function removeAll(text: string, details: readonly string[]): string {
  // Longest first, so that a short link does not break up a longer one that contains it.
  return [...details]
    .sort((left, right) => right.length - left.length)
    .reduce((rest, detail) => rest.replaceAll(detail, '\n'), text);
}

/**
 * The links, e-mail addresses, @names and numbers of three or more digits in
 * `draft` that `translation` lacks, as the user wrote them.
 */
export function findMissingDetails(
  draft: string,
  translation: string,
): string[] {
  const links = (linkFinder.match(draft) ?? []).map(link => link.raw);
  const mentions = removeAll(draft, links).match(MENTION) ?? [];
  const addresses = [...new Set([...links, ...mentions])];
  const missingDetails = [
    ...addresses.filter(address => !containsDetail(translation, address)),
    ...findMissingNumbers(
      removeAll(draft, addresses),
      removeAll(translation, addresses),
    ),
  ];
  return [...new Set(missingDetails)];
}
