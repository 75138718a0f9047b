import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useCore } from '../../../core/CoreProvider';
import {
  type EmojiLibrary,
  loadEmojiLibrary,
} from '../../../emoji/emoji-library';
import type { Services } from '../../../services/services';

const loadedLibraries = new WeakMap<Services, EmojiLibrary>();

/** Null while the first use loads the library. A failure goes to the panel's error boundary. */
export function useEmojiLibrary(): EmojiLibrary | null {
  const { services } = useCore();
  const { showBoundary } = useErrorBoundary();
  const [library, setLibrary] = useState(loadedLibraries.get(services) ?? null);

  useEffect(() => {
    if (library === null) {
      loadEmojiLibrary(services).then(loadedLibrary => {
        loadedLibraries.set(services, loadedLibrary);
        setLibrary(loadedLibrary);
      }, showBoundary);
    }
  }, [library, services, showBoundary]);

  return library;
}
