import { createTestPhone } from '../../../dev/testing/test-phone';
import { MAX_PAIRS } from './pair-table';
import { createVocabulary } from './vocabulary';
import { MAX_LEARNED_WORDS, MAX_SINGLE_USE_WORDS } from './word-table';

const buildWords = count =>
  Array.from({ length: count }, (_, index) => `w${index}`);

async function startVocabulary() {
  const phone = await createTestPhone();
  const vocabulary = createVocabulary(phone.services);
  await vocabulary.load();
  const typeWord = (word, previousWord = null) =>
    vocabulary.recordUse({ word, previousWord, source: 'typed' });
  const countRows = async table => {
    await vocabulary.flush();
    return phone.database.runSql(`SELECT COUNT(*) AS count FROM ${table}`)[0]
      .count;
  };
  return { phone, vocabulary, typeWord, countRows };
}

it('evicts the least recently used word beyond the limit', async () => {
  const { vocabulary, typeWord, countRows } = await startVocabulary();

  buildWords(MAX_LEARNED_WORDS + 1)
    .flatMap(word => [word, word])
    .forEach(word => typeWord(word));

  expect(vocabulary.findWord('w0')).toBeNull();
  expect(await countRows('learned_words')).toBe(MAX_LEARNED_WORDS);
});

it('evicts no learned word for words that were used once', async () => {
  const { vocabulary, typeWord, countRows } = await startVocabulary();
  const words = ['blorvex', 'blorvex', ...buildWords(MAX_SINGLE_USE_WORDS + 9)];

  words.forEach(word => typeWord(word));

  expect(vocabulary.findWord('blorvex')).not.toBeNull();
  expect(await countRows('learned_words')).toBe(MAX_SINGLE_USE_WORDS + 1);
});

it('stores a bounded number of pairs', async () => {
  const { typeWord, countRows } = await startVocabulary();
  const words = buildWords(Math.ceil(Math.sqrt(MAX_PAIRS)) + 2);

  words.forEach(previous => words.forEach(word => typeWord(word, previous)));

  expect(await countRows('ngram_stats')).toBe(MAX_PAIRS);
});

it('loads a vocabulary of several pages whole', async () => {
  const { phone, vocabulary, typeWord } = await startVocabulary();
  [...buildWords(650), ...buildWords(650)].forEach(word => typeWord(word));
  await vocabulary.flush();
  const restarted = createVocabulary(phone.services);

  await restarted.load();

  expect(restarted.listWords()).toHaveLength(650);
});
