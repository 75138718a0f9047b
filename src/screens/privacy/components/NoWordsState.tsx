import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { useSetting } from '../../settings/hooks/useSetting';

interface NoWordsStateProps {
  /** Words exist, but the search matches none. */
  isFiltered: boolean;
}

export function NoWordsState({ isFiltered }: NoWordsStateProps) {
  const { vocabulary } = useCore();
  const status = useStore(vocabulary.state, state => state.status);
  const [isLearningOn] = useSetting('learning');

  if (status === 'loading') {
    return <LoadingState />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        glyph={CircleAlert}
        title={t('words.failed')}
        message={t('words.failedMessage')}
      >
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => vocabulary.load()}
        />
      </EmptyState>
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
