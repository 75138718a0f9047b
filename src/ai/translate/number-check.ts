const MIN_DIGIT_COUNT = 3;
const MAX_GROUP_COUNT = 8;
const HOURS_ON_CLOCK_FACE = 12;

/** The code point of zero in each digit script of the supported languages. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50,
  0xff10,
];

/** Digits joined by the marks that languages use in amounts, times, dates and phone numbers. */
const NUMBER = /\p{Nd}+(?:[.,:'’/\-–h\u00a0\u202f\u2009٫٬，．： ]\p{Nd}+)*/gu;

/** These two match text whose digits are ASCII. */
const TIME = /^(\d{1,2})[:：h](\d\d)$/;
/** One value with thousands separators or decimals, as opposed to a date, a range or a list. */
const AMOUNT =
  /^\d+(?:[^\d:：h/\-–]\d{2,3})*[^\d:：h/\-–]\d{3}(?:[.,٫]\d+)?$|^\d+[.,٫]\d+$/;

function toAsciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, digit => {
    const codePoint = digit.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      start => codePoint >= start && codePoint <= start + 9,
    );
    return zero === undefined ? digit : String(codePoint - zero);
  });
}

/** The digit strings that `number` can stand for: `12 250` is 12250, or 12 and then 250. */
function listReadings(number: string): string[] {
  const groups = number.split(/\D/);
  if (AMOUNT.test(number) && !number.includes(' ')) {
    return [groups.join('')];
  }
  const runs = groups.flatMap((_group, startIndex) =>
    groups
      .slice(startIndex, startIndex + MAX_GROUP_COUNT)
      .map((_last, index, run) => run.slice(0, index + 1).join('')),
  );
  return [groups.join(''), ...runs];
}

function isPresent(number: string, readings: ReadonlySet<string>): boolean {
  const groups = number.split(/\D/);
  const hasValue = (value: number) =>
    readings.has(String(value)) || readings.has(`0${value}`);
  const time = TIME.exec(number);
  if (readings.has(groups.join(''))) {
    return true;
  }
  if (time !== null) {
    const hour = Number(time[1]);
    const minute = Number(time[2]);
    const hours = [
      hour,
      hour + HOURS_ON_CLOCK_FACE,
      hour - HOURS_ON_CLOCK_FACE,
    ];
    return hours.some(hasValue) && (minute === 0 || hasValue(minute));
  }
  // The parts of a date, a range or a list may be reordered or separated by words.
  return (
    !AMOUNT.test(number) &&
    groups.every(
      group =>
        readings.has(group) || (group.length <= 2 && hasValue(Number(group))),
    )
  );
}

/** The numbers of three or more digits in `draft` that `translation` lacks in any notation. */
export function findMissingNumbers(
  draft: string,
  translation: string,
): string[] {
  const readings = new Set(
    (toAsciiDigits(translation).match(NUMBER) ?? []).flatMap(listReadings),
  );
  return (draft.match(NUMBER) ?? []).filter(written => {
    const number = toAsciiDigits(written);
    const digitCount = number.replace(/\D/g, '').length;
    return digitCount >= MIN_DIGIT_COUNT && !isPresent(number, readings);
  });
}
