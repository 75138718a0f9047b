import { createStore } from 'zustand/vanilla';
import type { Services } from '../../services/services';
import type { Vocabulary, WordUse } from '../types';
import { VocabularyModel } from './vocabulary-model';
import { VocabularyStorage } from './vocabulary-storage';
import { isLearnable } from './word-forms';

export const WRITE_DELAY_MS = 3000;
/** Bounds the uses that wait for a database that never opens. */
const MAX_QUEUED_USES = 1000;

type VocabularyState = ReturnType<Vocabulary['state']['getState']>;

export function createVocabulary(
  services: Pick<Services, 'database'>,
): Vocabulary {
  const state = createStore<VocabularyState>(() => ({
    status: 'loading',
    revision: 0,
  }));
  const storage = new VocabularyStorage(services.database);
  let model = new VocabularyModel(storage);
  let queuedUses: { use: WordUse; time: number }[] = [];
  /** A subscriber sorts every word, so uses are published by `flush` and never on a key. */
  let hasUnpublishedUses = false;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  /** Database work runs one task at a time, so that no write lands between two pages of a load. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  function publishChange(): void {
    hasUnpublishedUses = false;
    state.setState(({ revision }) => ({
      status: 'ready',
      revision: revision + 1,
    }));
  }

  async function ensureLoaded(): Promise<void> {
    if (state.getState().status === 'ready') {
      return;
    }
    state.setState({ status: 'loading' });
    const loadedModel = new VocabularyModel(storage);
    try {
      await loadedModel.load();
    } catch (error) {
      state.setState({ status: 'failed' });
      throw error;
    }
    model = loadedModel;
    queuedUses.forEach(({ use, time }) => model.recordUse(use, time));
    queuedUses = [];
    publishChange();
  }

  async function load(): Promise<void> {
    // A failure is reported through `state.status`.
    await enqueueTask(ensureLoaded).catch(() => {});
  }

  async function writePendingChanges(): Promise<void> {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    // After a failure the changes stay in memory, and the next call writes them.
    await enqueueTask(async () => {
      await ensureLoaded();
      await storage.writeChanges();
    }).catch(() => {});
  }

  function flush(): Promise<void> {
    if (hasUnpublishedUses) {
      publishChange();
    }
    return writePendingChanges();
  }

  function recordUse(use: WordUse): void {
    if (!isLearnable(use.word)) {
      return;
    }
    if (state.getState().status !== 'ready') {
      queuedUses.push({ use, time: Date.now() });
      queuedUses = queuedUses.slice(-MAX_QUEUED_USES);
    } else if (model.recordUse(use, Date.now())) {
      hasUnpublishedUses = true;
    }
    writeTimer ??= setTimeout(writePendingChanges, WRITE_DELAY_MS);
  }

  /** Shows `apply` at once, and calls `revert` when it cannot be written. */
  async function commitChange<Change>(
    apply: () => Change,
    revert: (change: Change) => void,
  ): Promise<Change> {
    const change = apply();
    publishChange();
    try {
      await storage.writeChanges();
    } catch (error) {
      revert(change);
      publishChange();
      throw error;
    }
    return change;
  }

  function forgetWord(word: string): Promise<() => Promise<void>> {
    return enqueueTask(async () => {
      await ensureLoaded();
      const changedModel = model;
      const removal = await commitChange(
        () => model.forget(word),
        change => model.restore(change),
      );
      return () =>
        enqueueTask(async () => {
          // `removeAll` replaces the model, and its result is final.
          if (model === changedModel) {
            await commitChange(
              () => model.restore(removal),
              () => model.forget(word),
            );
          }
        });
    });
  }

  function removeAll(): Promise<void> {
    return enqueueTask(async () => {
      await storage.deleteAll();
      storage.discardChanges();
      queuedUses = [];
      model = new VocabularyModel(storage);
      publishChange();
    });
  }

  return {
    state,
    findWord: word => model.findWord(word),
    findCompletions: (prefix, maxCount) =>
      model.findCompletions(prefix, maxCount),
    findNextWords: (previousWord, maxCount) =>
      model.findNextWords(previousWord, maxCount),
    isForgotten: word => model.isForgotten(word),
    listWords: () => model.listWords(),
    load,
    recordUse,
    flush,
    forgetWord,
    removeAll,
  };
}
