import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  EmptyState,
  FailureState,
  LoadingState,
} from '../../../components/EmptyState';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { useSetting } from '../../settings/hooks/useSetting';
import type { WordsStatus } from '../hooks/useLearnedWords';

interface NoWordsStateProps {
  status: WordsStatus;
  /** Words exist, but the search matches none. */
  isFiltered: boolean;
}

export function NoWordsState({ status, isFiltered }: NoWordsStateProps) {
  const { vocabulary } = useCore();
  const [isLearningOn] = useSetting('learning');

  if (status === 'loading') {
    return <LoadingState />;
  }
  if (status === 'failed') {
    return (
      <FailureState
        title={t('words.failed')}
        message={t('words.failedMessage')}
        onRetry={() => vocabulary.load()}
      />
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        glyph={SearchX}
        title={t('words.noMatch')}
        message={t('words.noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState
      glyph={BookOpen}
      title={t('words.empty')}
      message={t(
        isLearningOn ? 'words.emptyMessage' : 'words.learningOffMessage',
      )}
    />
  );
}
