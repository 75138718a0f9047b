import { readdirSync, statSync } from 'node:fs';
import { bundledDictionaries } from '../../dev/testing/assets';
import { createTestPhone } from '../../dev/testing/test-phone';
import { getKeyCenters } from '../keyboard/keys/key-geometry';
import { getTextLayout } from '../keyboard/keys/key-layout';
import { foldWord } from '../prediction/folding';
import { createPredictor } from '../prediction/predictor';
import { createVocabulary } from '../prediction/vocabulary/vocabulary';
import { hasDictionary } from './dictionaries';
import { LANGUAGE_CODES } from './language-table';

const DIRECTORY = 'assets/dictionaries';
const FILE_NAMES = readdirSync(DIRECTORY).filter(name =>
  name.endsWith('.dict'),
);

async function predictWord(code, typed) {
  const { services } = await createTestPhone();
  const centers = getKeyCenters(getTextLayout(code));
  const predictor = createPredictor(
    bundledDictionaries,
    createVocabulary(services),
  );
  await predictor.setLanguages([code], centers);
  const taps = [...foldWord(typed, code)].map(key => centers.get(key) ?? null);
  return predictor.predict({ context: '', typed, taps });
}

it('ships a file for exactly the languages that have a dictionary', () => {
  expect(FILE_NAMES).toEqual(
    LANGUAGE_CODES.filter(hasDictionary).map(code => `${code}.dict`),
  );
});

it('ships at most 25 MB of dictionaries', () => {
  const byteCount = FILE_NAMES.reduce(
    (total, name) => total + statSync(`${DIRECTORY}/${name}`).size,
    0,
  );

  expect(byteCount).toBeLessThanOrEqual(25_000_000);
});

// The most frequent Korean entries are particles, which never start a word.
it.each(LANGUAGE_CODES.filter(code => hasDictionary(code) && code !== 'ko'))(
  'offers first words in %s',
  async code => {
    const { candidates } = await predictWord(code, '');

    expect(candidates.length).toBeGreaterThanOrEqual(3);
  },
);

it.each([
  ['es', 'manana', 'mañana'],
  ['pt', 'voce', 'você'],
  ['fr', 'cest', "c'est"],
  ['it', 'perche', 'perché'],
  ['de', 'straße', 'Straße'],
  ['el', 'καλημερα', 'καλημέρα'],
  ['pl', 'dziekuje', 'dziękuję'],
  ['ro', 'multumesc', 'mulțumesc'],
  ['tr', 'istanbul', 'İstanbul'],
  ['vi', 'duoc', 'được'],
])('restores the %s spelling of %s', async (code, typed, expectedWord) => {
  const { correction } = await predictWord(code, typed);

  expect(correction).toBe(expectedWord);
});

it.each([
  ['ar', 'مرح', 'مرحبا'],
  ['de', 'Straß', 'Straße'],
  ['he', 'תוד', 'תודה'],
  ['hi', 'धन्य', 'धन्यवाद'],
  ['hr', 'vrije', 'vrijeme'],
  ['ko', '안녀', '안녕하세요'],
  ['sr', 'хвал', 'хвала'],
])('completes the %s prefix %s', async (code, typed, expectedWord) => {
  const { candidates } = await predictWord(code, typed);

  expect(candidates.slice(0, 3)).toContain(expectedWord);
});

it.each([
  ['es', 'mierd', 'mierda'],
  ['pl', 'kurw', 'kurwa'],
  ['el', 'μαλάκ', 'μαλάκα'],
])(
  'does not complete %s %s to an offensive word',
  async (code, typed, word) => {
    const { candidates } = await predictWord(code, typed);

    expect(candidates).not.toContain(word);
  },
);

it('never corrects a language without a dictionary', async () => {
  const { correction } = await predictWord('sw', 'teh');

  expect(correction).toBeNull();
});
