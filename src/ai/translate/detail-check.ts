import { LinkifyIt } from 'linkify-it';

const MIN_DIGIT_COUNT = 3;
const MAX_GROUP_COUNT = 8;

/** The code point of zero in each digit script of the supported languages. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50,
  0xff10,
];

/** Digits joined by the marks that languages use in amounts, times, dates and phone numbers. */
const NUMBER = /\p{Nd}+(?:[.,:'’/\-–h\u00a0\u202f\u2009٫٬，．： ]\p{Nd}+)*/gu;
const MENTION = /(?<![\w@])@[\p{L}\p{M}\p{N}_]+(?:\.[\p{L}\p{M}\p{N}_]+)*/gu;

const linkFinder = new LinkifyIt({ fuzzyLink: true });

function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? digit : String(codePoint - zero);
}

/** `1.250,5` gives `['1', '250', '5']`. */
function splitDigitGroups(number: string): string[] {
  return number.replace(/\p{Nd}/gu, toAsciiDigit).split(/\D/);
}

/** Every run of adjacent digit groups, so that `1 250` stands for 1, 250 and 1250. */
function listDigitRuns(text: string): Set<string> {
  const runs = (text.match(NUMBER) ?? [])
    .map(splitDigitGroups)
    .flatMap(groups =>
      groups.flatMap((_group, startIndex) =>
        groups
          .slice(startIndex, startIndex + MAX_GROUP_COUNT)
          .map((_last, index, run) => run.slice(0, index + 1).join('')),
      ),
    );
  return new Set(runs);
}

function findMissingNumbers(draft: string, translation: string): string[] {
  const runs = listDigitRuns(translation);
  return (draft.match(NUMBER) ?? []).filter(number => {
    const groups = splitDigitGroups(number);
    const digits = groups.join('');
    // Only a date or a list may have its groups reordered or separated by words.
    const areGroupsIndependent = /[/\-–: ]/.test(number) || groups.length > 2;
    return (
      digits.length >= MIN_DIGIT_COUNT &&
      !runs.has(digits) &&
      !(areGroupsIndependent && groups.every(group => runs.has(group)))
    );
  });
}

/** True when `text` contains `detail` and no Latin letter or digit extends it. */
function containsDetail(text: string, detail: string): boolean {
  const parts = text.toLowerCase().split(detail.toLowerCase());
  return parts
    .slice(1)
    .some((after, index) => !/^\w/.test(after) && !/\w$/.test(parts[index]));
}

function removeAll(text: string, details: readonly string[]): string {
  return details.reduce((rest, detail) => rest.replace(detail, '\n'), text);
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
  const addresses = [...links, ...mentions];
  const missingDetails = [
    ...addresses.filter(address => !containsDetail(translation, address)),
    ...findMissingNumbers(
      removeAll(draft, addresses),
      removeAll(translation, addresses),
    ),
  ];
  return [...new Set(missingDetails)];
}
