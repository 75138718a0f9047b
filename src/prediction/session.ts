import type { LanguageCode } from '../api/types';
import { usesSpaces } from '../languages/scripts';
import { compareCosts, mergeCandidates, type Candidate } from './candidate';
import { parseContext, type SentenceContext } from './context';
import { selectCapitalization, selectCorrection } from './correction';
import { IMPOSSIBLE } from './costs';
import { WordDecoder, type Decoding } from './decoder/word-decoder';
import type { Dictionary } from './dictionary/dictionary';
import { NOT_FOUND } from './dictionary/sorted-array';
import { foldWord } from './folding';
import { getLanguageCosts } from './language-choice';
import { LanguageModel } from './language-model';
import { applyLetterCase, getLetterCase } from './letter-case';
import { PERSONAL, RANKING } from './parameters';
import { findHabitualWords, findPersonalCandidates } from './personal-model';
import type {
  KeyPoint,
  Prediction,
  PredictionInput,
  VocabularyReader,
} from './types';

/** Everything that depends only on the text before the word. */
interface ContextState {
  text: string;
  sentence: SentenceContext;
  models: LanguageModel[];
  languageCosts: number[];
}

const MAX_CANDIDATE_COUNT = 5;
const MAX_WORD_LENGTH = 40;

/** The Korean dictionary lists stems and particles separately, unlike typed words. */
function hasWholeWords(language: LanguageCode): boolean {
  return usesSpaces(language) && language !== 'ko';
}

/** A listed word is offered with its capitals, and gets no far-fetched alternatives. */
function selectOffers(
  key: string,
  { literal: { cost, entry }, candidates }: Decoding,
): Candidate[] {
  if (!entry) {
    return candidates;
  }
  const { text, isOffensive } = entry;
  return [
    ...(getLetterCase(text) === 'lower'
      ? []
      : [{ key, text, cost, isComplete: true, isOffensive }]),
    ...candidates.filter(
      other => other.cost < cost + RANKING.maxCostAboveTyped,
    ),
  ];
}

/** Predicts for one set of active languages on one layout. */
export class PredictionSession {
  private readonly decoders: readonly WordDecoder[];
  private readonly canCorrect: boolean;
  private context: ContextState | null = null;

  constructor(
    private readonly language: LanguageCode,
    private readonly dictionaries: readonly Dictionary[],
    keyCenters: ReadonlyMap<string, KeyPoint>,
    private readonly vocabulary: VocabularyReader,
    hasAllDictionaries: boolean,
  ) {
    this.decoders = dictionaries.map(
      dictionary => new WordDecoder(dictionary, keyCenters),
    );
    // Without its dictionary, a language's words would all look like errors.
    this.canCorrect = hasAllDictionaries && hasWholeWords(language);
  }

  predict(input: PredictionInput): Prediction {
    const { typed } = input;
    if (typed.length > MAX_WORD_LENGTH) {
      return { candidates: [], correction: null };
    }
    const key = foldWord(typed, this.language);
    const context = this.getContextState(input.context);
    const decodings = this.decode(input, context).map(decoding => ({
      ...decoding,
      candidates: decoding.candidates.filter(
        ({ text }) => !this.isForgotten(text),
      ),
    }));
    const personal = this.findPersonalCandidates(typed, key, context.sentence);
    const words = mergeCandidates([
      ...decodings.flatMap(decoding => selectOffers(key, decoding)),
      ...personal,
    ]).filter(
      word =>
        !word.isOffensive && !(word.key === key && this.isForgotten(word.text)),
    );
    const ranked = [...words, ...this.findPhrases(words[0])]
      .sort(compareCosts)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ text }) => this.applyPersonalCase(text));

    const letterCase = getLetterCase(typed);
    const applyTypedCase = (text: string) =>
      applyLetterCase(text, letterCase, this.language);
    const chosen = this.findCorrection(typed, key, decodings, personal);
    const correction = chosen === null ? typed : applyTypedCase(chosen);
    const candidates = new Set([correction, ...ranked.map(applyTypedCase)]);
    candidates.delete(typed);
    return {
      candidates: [...candidates],
      correction: correction === typed ? null : correction,
    };
  }

  private getContextState(text: string): ContextState {
    if (this.context?.text !== text) {
      const sentence = parseContext(text);
      this.context = {
        text,
        sentence,
        models: this.dictionaries.map(
          dictionary => new LanguageModel(dictionary, sentence),
        ),
        languageCosts: getLanguageCosts(this.dictionaries, sentence),
      };
    }
    return this.context;
  }

  private decode(
    { typed, taps }: PredictionInput,
    { sentence, models, languageCosts }: ContextState,
  ): Decoding[] {
    const letterCase = getLetterCase(typed);
    const isNameLike =
      letterCase !== 'lower' &&
      (letterCase !== 'capitalized' || sentence.words.length > 0);
    const key = foldWord(typed, this.language);
    // Folding changes the length of Hangul, whose taps then match no character.
    const typedWord = {
      key,
      taps: key.length === typed.length ? taps : [],
      isNameLike,
    };
    const hasPrediction = key !== '' || hasWholeWords(this.language);
    return (hasPrediction ? this.decoders : []).map((decoder, index) =>
      decoder.decode(typedWord, models[index], languageCosts[index]),
    );
  }

  private findPersonalCandidates(
    typed: string,
    typedKey: string,
    { words }: SentenceContext,
  ): Candidate[] {
    const [decoder] = this.decoders;
    return findPersonalCandidates(this.vocabulary, {
      language: this.language,
      previousWord: words[words.length - 1],
      typed,
      getPrefixCost: key =>
        decoder?.getPrefixCost(key) ??
        (key.startsWith(typedKey) ? 0 : IMPOSSIBLE),
    }).map(candidate => ({ ...candidate, ...this.findEntry(candidate.text) }));
  }

  /** Returns `first` followed by the words that the user habitually types after it. */
  private findPhrases(first: Candidate | undefined): Candidate[] {
    const following = first
      ? findHabitualWords(this.vocabulary, first.text)
      : [];
    const entries = following.map(term => this.findEntry(term));
    if (
      !first ||
      entries.length === 0 ||
      entries.some(({ isOffensive }) => isOffensive)
    ) {
      return [];
    }
    const text = [first, ...entries]
      .map(word => this.applyPersonalCase(word.text))
      .join(' ');
    const cost = first.cost + PERSONAL.phrase;
    return this.isForgotten(text)
      ? []
      : [{ ...first, text, cost, isComplete: false }];
  }

  /** Returns what the dictionaries add to a learned word, which may lack its capitals. */
  private findEntry(term: string): Pick<Candidate, 'text' | 'isOffensive'> {
    const key = foldWord(term, this.language);
    for (const dictionary of this.dictionaries) {
      const word = dictionary.trie.findWord(key);
      if (word !== NOT_FOUND) {
        return {
          text: dictionary.getDisplayText(word),
          isOffensive: dictionary.isOffensive(word),
        };
      }
    }
    return { text: term, isOffensive: false };
  }

  /** Returns the replacement in its usual case, which may differ from `typed` in case alone. */
  private findCorrection(
    typed: string,
    key: string,
    decodings: readonly Decoding[],
    personal: readonly Candidate[],
  ): string | null {
    const learned = this.vocabulary.findWord(typed);
    const isOwnSpelling =
      learned?.term === typed && learned.hasKnownCase !== false;
    if (!this.canCorrect || key === '' || isOwnSpelling) {
      return null;
    }
    const correction = learned
      ? null
      : selectCorrection(key, decodings, personal);
    if (correction) {
      return this.applyPersonalCase(correction.text);
    }
    const text = selectCapitalization(key, decodings);
    return text && getLetterCase(typed) !== 'mixed' && !this.isForgotten(text)
      ? text
      : null;
  }

  /** Prefers the capitals that the user gives a word, such as a name. */
  private applyPersonalCase(text: string): string {
    const term = this.vocabulary.findWord(text)?.term;
    return term && getLetterCase(term) !== 'lower' ? term : text;
  }

  private isForgotten(text: string): boolean {
    const parts = text.includes(' ') ? [text, ...text.split(' ')] : [text];
    return parts.some(part => this.vocabulary.isForgotten(part));
  }
}
