import { SearchField } from '../../../components/SearchField';
import { Section, SectionAction } from '../../../components/Section';
import { t } from '../../../i18n';
import { formatCount } from '../../format';

interface WordsHeaderProps {
  wordCount: number;
  query: string;
  isSearching: boolean;
  onQueryChange: (query: string) => void;
  onSearchStart: () => void;
  onSearchEnd: () => void;
  onRemoveAll: () => void;
}

export function WordsHeader({
  wordCount,
  query,
  isSearching,
  onQueryChange,
  onSearchStart,
  onSearchEnd,
  onRemoveAll,
}: WordsHeaderProps) {
  const hasWords = wordCount > 0;
  const action = isSearching ? (
    <SectionAction label={t('companion.done')} onPress={onSearchEnd} />
  ) : (
    hasWords && (
      <SectionAction
        label={t('words.removeAll')}
        tone="danger"
        onPress={onRemoveAll}
      />
    )
  );
  return (
    <Section
      title={
        hasWords
          ? t('words.titleWithCount', { count: formatCount(wordCount) })
          : t('words.title')
      }
      accessory={action}
    >
      {(hasWords || isSearching) && (
        <SearchField
          label={t('words.search')}
          query={query}
          onChange={onQueryChange}
          onFocus={onSearchStart}
        />
      )}
    </Section>
  );
}
