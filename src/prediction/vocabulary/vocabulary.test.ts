import { createTestPhone } from '../../../dev/testing/test-phone';
import { createVocabulary, WRITE_DELAY_MS } from './vocabulary';

async function startVocabulary(files?: Map<string, string>) {
  const phone = await createTestPhone({ files });
  const vocabulary = createVocabulary(phone.services);
  await vocabulary.load();
  return { phone, vocabulary };
}

async function restartVocabulary(phone) {
  return (await startVocabulary(phone.files)).vocabulary;
}

function typeSentences(vocabulary, ...sentences) {
  sentences.forEach(sentence =>
    sentence.split(' ').forEach((word, index, words) =>
      vocabulary.recordUse({
        word,
        previousWord: words[index - 1] ?? null,
        source: 'typed',
      }),
    ),
  );
}

const getTerms = words => words.map(word => word.term);

const readDatabaseFile = phone =>
  Buffer.from(phone.files.get('database'), 'base64').toString('latin1');

afterEach(() => {
  jest.useRealTimers();
});

describe('learning', () => {
  it('does not learn a word after one use', async () => {
    const { vocabulary } = await startVocabulary();

    typeSentences(vocabulary, 'blorvex');

    expect(vocabulary.findCompletions('blo', 3)).toEqual([]);
  });

  it('learns a word after two uses', async () => {
    const { vocabulary } = await startVocabulary();

    typeSentences(vocabulary, 'blorvex', 'blorvex');

    expect(vocabulary.listWords()).toEqual([
      {
        term: 'blorvex',
        count: 2,
        lastUsed: expect.any(Number),
        source: 'typed',
      },
    ]);
  });

  it('adds up uses across a restart', async () => {
    const { phone, vocabulary } = await startVocabulary();
    typeSentences(vocabulary, 'blorvex');
    await vocabulary.flush();
    const restarted = await restartVocabulary(phone);

    typeSentences(restarted, 'blorvex');

    expect(restarted.findWord('blorvex')).toMatchObject({ count: 2 });
  });

  it('adds a use from before the load to the stored count', async () => {
    const { phone, vocabulary } = await startVocabulary();
    typeSentences(vocabulary, 'blorvex');
    await vocabulary.flush();
    const restarted = createVocabulary(phone.services);

    typeSentences(restarted, 'blorvex');
    await restarted.load();

    expect(restarted.findWord('blorvex')).toMatchObject({ count: 2 });
  });

  it.each(['1234', '😀', 'two\twords', 'a'.repeat(49)])(
    'does not learn %s',
    async text => {
      const { vocabulary } = await startVocabulary();

      typeSentences(vocabulary, text, text);

      expect(vocabulary.listWords()).toEqual([]);
    },
  );

  it('notifies no subscriber while words are typed', async () => {
    const { vocabulary } = await startVocabulary();
    const { revision } = vocabulary.state.getState();

    typeSentences(vocabulary, 'blorvex', 'blorvex');

    expect(vocabulary.state.getState().revision).toBe(revision);
  });

  it('increases the revision when learned words are flushed', async () => {
    const { vocabulary } = await startVocabulary();
    const { revision } = vocabulary.state.getState();
    typeSentences(vocabulary, 'blorvex', 'blorvex');

    await vocabulary.flush();

    expect(vocabulary.state.getState().revision).toBe(revision + 1);
  });
});

describe('letter case', () => {
  it.each([
    ['keeps the capital of a name', ['hi Priyanka', 'Priyanka'], 'Priyanka'],
    [
      'drops a capital that starts a sentence',
      ['Blorvex', 'Blorvex'],
      'blorvex',
    ],
    ['keeps inner capitals at a sentence start', ['McKay', 'McKay'], 'McKay'],
    ['ignores one use in capitals', ['a blorvex', 'a BLORVEX'], 'blorvex'],
    ['follows a changed habit', ['a rhea', 'a Rhea', 'a Rhea'], 'Rhea'],
  ])('%s', async (_title, sentences, expectedTerm) => {
    const { vocabulary } = await startVocabulary();

    typeSentences(vocabulary, ...sentences);

    expect(vocabulary.findWord(expectedTerm.toUpperCase())?.term).toBe(
      expectedTerm,
    );
  });

  it('reports an unknown case for a word that only started sentences', async () => {
    const { vocabulary } = await startVocabulary();

    typeSentences(vocabulary, 'Monday', 'Monday');

    expect(vocabulary.findWord('monday')?.hasKnownCase).toBe(false);
  });

  it('lower-cases a Turkish capital I without a dot', async () => {
    const { vocabulary } = await startVocabulary();
    const use = {
      previousWord: null,
      source: 'typed',
      language: 'tr',
    } as const;

    vocabulary.recordUse({ ...use, word: 'Işık' });
    vocabulary.recordUse({ ...use, word: 'Işık' });

    expect(vocabulary.findWord('Işık')?.term).toBe('ışık');
  });
});

describe('lookups', () => {
  it('completes a prefix with the most used word first', async () => {
    const { vocabulary } = await startVocabulary();

    typeSentences(vocabulary, 'blip blip blip blob blob bar bar');

    expect(getTerms(vocabulary.findCompletions('BL', 3))).toEqual([
      'blip',
      'blob',
    ]);
  });

  it('completes an unfinished Hangul syllable', async () => {
    const { vocabulary } = await startVocabulary();

    typeSentences(vocabulary, '안녕', '안녕');

    expect(getTerms(vocabulary.findCompletions('안녀', 3))).toEqual(['안녕']);
  });

  it("returns learned next words with the pair's count after a restart", async () => {
    const { phone, vocabulary } = await startVocabulary();
    typeSentences(vocabulary, 'see you', 'see you', 'see me', 'me', 'see once');
    await vocabulary.flush();

    const restarted = await restartVocabulary(phone);

    expect(restarted.findNextWords('See', 3)).toMatchObject([
      { term: 'you', count: 2 },
      { term: 'me', count: 1 },
    ]);
  });

  it('stores no previous word that the user did not type', async () => {
    const { phone, vocabulary } = await startVocabulary();

    vocabulary.recordUse({
      word: 'ok',
      previousWord: 'llegas',
      source: 'typed',
    });
    await vocabulary.flush();

    expect(readDatabaseFile(phone)).not.toContain('llegas');
  });
});

describe('writing', () => {
  it('writes a sentence in one delayed transaction', async () => {
    const { phone, vocabulary } = await startVocabulary();
    const execute = jest.spyOn(phone.services.database, 'execute');
    jest.useFakeTimers();

    typeSentences(vocabulary, 'see you at the blorvex meeting');
    await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

    expect(execute).toHaveBeenCalledTimes(1);
  });

  it('writes the counts of a failed write with the next one', async () => {
    const { phone, vocabulary } = await startVocabulary();
    typeSentences(vocabulary, 'blorvex', 'blorvex');
    phone.faults.setState({ database: true });
    await vocabulary.flush();
    phone.faults.setState({ database: false });

    await vocabulary.flush();

    const restarted = await restartVocabulary(phone);
    expect(restarted.findWord('blorvex')).toMatchObject({ count: 2 });
  });

  it('reports a failed load', async () => {
    const phone = await createTestPhone();
    const vocabulary = createVocabulary(phone.services);
    phone.faults.setState({ database: true });

    await vocabulary.load();

    expect(vocabulary.state.getState().status).toBe('failed');
  });

  it('keeps the uses from a failed load for the retry', async () => {
    const phone = await createTestPhone();
    const vocabulary = createVocabulary(phone.services);
    phone.faults.setState({ database: true });
    await vocabulary.load();
    typeSentences(vocabulary, 'blorvex', 'blorvex');
    phone.faults.setState({ database: false });

    await vocabulary.load();

    expect(getTerms(vocabulary.listWords())).toEqual(['blorvex']);
  });
});

describe('removal', () => {
  async function startWithPhrase() {
    const { phone, vocabulary } = await startVocabulary();
    typeSentences(vocabulary, 'the blorvex meeting', 'the blorvex meeting');
    await vocabulary.flush();
    return { phone, vocabulary };
  }

  it('stops completing a forgotten word', async () => {
    const { vocabulary } = await startWithPhrase();

    await vocabulary.forgetWord('blorvex');

    expect(vocabulary.findCompletions('b', 3)).toEqual([]);
  });

  it('leaves no trace of a forgotten word or its pairs in the file', async () => {
    const { phone, vocabulary } = await startWithPhrase();

    await vocabulary.forgetWord('blorvex');

    expect(readDatabaseFile(phone)).not.toContain('blorvex');
  });

  it('suppresses a bundled word after a restart and one more use', async () => {
    const { phone, vocabulary } = await startVocabulary();
    await vocabulary.forgetWord('TV');
    const restarted = await restartVocabulary(phone);

    typeSentences(restarted, 'tv');

    expect(restarted.isForgotten('TV')).toBe(true);
  });

  it('stops suppressing a word that is typed twice again', async () => {
    const { phone, vocabulary } = await startVocabulary();
    await vocabulary.forgetWord('TV');

    typeSentences(vocabulary, 'tv', 'tv');
    await vocabulary.flush();

    expect((await restartVocabulary(phone)).isForgotten('TV')).toBe(false);
  });

  it('restores the word and its pairs on undo', async () => {
    const { phone, vocabulary } = await startWithPhrase();
    const undo = await vocabulary.forgetWord('blorvex');

    await undo();

    const restarted = await restartVocabulary(phone);
    expect(restarted.isForgotten('blorvex')).toBe(false);
    expect(getTerms(restarted.findNextWords('the', 3))).toEqual(['blorvex']);
    expect(getTerms(restarted.findNextWords('blorvex', 3))).toEqual([
      'meeting',
    ]);
  });

  it('rejects and keeps the word when its removal cannot be written', async () => {
    const { phone, vocabulary } = await startWithPhrase();
    phone.faults.setState({ database: true });

    await expect(vocabulary.forgetWord('blorvex')).rejects.toThrow();

    expect(vocabulary.findWord('blorvex')).toMatchObject({ count: 2 });
  });

  it('leaves no stored or pending word in the file after removing all', async () => {
    const { phone, vocabulary } = await startWithPhrase();
    typeSentences(vocabulary, 'zanzibarian');

    await vocabulary.removeAll();
    await vocabulary.flush();

    expect(readDatabaseFile(phone)).not.toMatch(/blorvex|meeting|zanzibarian/);
  });

  it('ignores an undo from before removing all', async () => {
    const { vocabulary } = await startWithPhrase();
    const undo = await vocabulary.forgetWord('blorvex');
    await vocabulary.removeAll();

    await undo();

    expect(vocabulary.listWords()).toEqual([]);
  });
});
