import { findMissingDetails } from './detail-check';

describe('findMissingDetails', () => {
  it.each([
    [
      'a link',
      'See https://example.org/a?b=1.',
      'Mira esto.',
      'https://example.org/a?b=1',
    ],
    [
      'a link without a scheme',
      'Try example.com',
      'Prueba ejemplo.com',
      'example.com',
    ],
    [
      'an address',
      'Write to jo@example.org',
      'Escribe a jo@ejemplo.org',
      'jo@example.org',
    ],
    ['an @name', 'Ask @maria.', 'Pregunta a María.', '@maria'],
    ['an extended @name', 'Ask @ana', 'Pregunta a @anabel', '@ana'],
    ['a number', 'The code is 4821', 'El código es 4812', '4821'],
    ['an extended number', 'Pay 250', 'Paga 2500', '250'],
    ['a smaller round amount', 'Pay 1,000,000', 'Paga 1.000', '1,000,000'],
    ['a larger round amount', 'Pay 1,000', 'Paga 1.000.000', '1,000'],
    ['a changed time', 'At 19:30', 'A las 19:00', '19:30'],
    ['a changed amount', 'Pay 1,250', 'Paga 1.520', '1,250'],
    [
      'a changed phone number',
      'Call 555 0142',
      'Llama al 555 0124',
      '555 0142',
    ],
    ['a number in another script', 'الرمز ٤٨٢١', 'Here is the code', '٤٨٢١'],
    ['a repeated number once', '4821, yes 4821!', 'Sí', '4821'],
  ])('names %s', (_kind, draft, translation, detail) => {
    expect(findMissingDetails(draft, translation)).toEqual([detail]);
  });

  it.each([
    ['short numbers in words', 'At 7, 12 people', 'A las siete, doce personas'],
    ['other separators', 'Pay 1,250.50', 'Paga 1.250,50'],
    ['a space as the separator', 'Pay 12,500', 'Payez 12\u202f500'],
    ['a dropped separator', 'Pay 1,250', 'Paga 1250'],
    ['an added separator', 'Pay 125000', '1,25,000 दें'],
    ['Arabic-Indic digits', 'Pay 1,250', 'ادفع ١٬٢٥٠'],
    ['Persian digits', 'Code 4821', 'کد ۴۸۲۱'],
    ['Devanagari digits', 'Code 4821', 'कोड ४८२१'],
    ['Thai digits', 'Code 4821', 'รหัส ๔๘๒๑'],
    ['full-width digits', 'Code 4821', 'コードは４８２１です'],
    ['a French time', 'At 19:30', 'À 19h30'],
    ['a time in words', 'At 7:30', '7時30分に'],
    ['a time on the 24-hour clock', 'At 7:30pm', 'A las 19:30'],
    ['a full hour', 'At 19:00', 'Um 19 Uhr'],
    ['a reordered date', 'On 03/04/2027', '2027年3月4日に'],
    ['a range in words', 'Rooms 101-104', 'Habitaciones 101 a 104'],
    [
      'a link between Japanese words',
      'See example.com',
      'これexample.comを見て',
    ],
    ['an @name with a Korean particle', 'Ask @maria', '@maria에게 물어봐'],
    [
      'a sentence without a space after its stop',
      'Fine.Thanks',
      'Bien. Gracias',
    ],
  ])('accepts %s', (_kind, draft, translation) => {
    expect(findMissingDetails(draft, translation)).toEqual([]);
  });

  it('does not name the parts of a missing link', () => {
    expect(findMissingDetails('https://example.org/@jo/12345', 'Mira')).toEqual(
      ['https://example.org/@jo/12345'],
    );
  });

  it.each([
    ['an @name', '请问@maria好吗', 'Please ask @maria'],
    [
      'a link',
      '请看https://example.org/a这个',
      'Look at https://example.org/a',
    ],
  ])('ends %s where Chinese text resumes', (_kind, draft, translation) => {
    expect(findMissingDetails(draft, translation)).toEqual([]);
  });
});
