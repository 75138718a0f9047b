import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import type { LanguageCode } from '../../../api/types';
import { CardSlice } from '../../../components/CardSlice';
import { EmptyState } from '../../../components/EmptyState';
import { CONTENT_CLASS } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { t } from '../../../i18n';

interface LanguageListProps<Code> {
  findLanguages: (query: string) => Code[];
  renderRow: (code: Code) => ReactNode;
  noMatchMessage: string;
}

export function LanguageList<Code extends LanguageCode>({
  findLanguages,
  renderRow,
  noMatchMessage,
}: LanguageListProps<Code>) {
  const [query, setQuery] = useState('');
  const codes = findLanguages(query);
  return (
    <>
      <View className="w-full max-w-2xl self-center px-4 pb-3">
        <SearchField
          label={t('typingLanguages.search')}
          query={query}
          onChange={setQuery}
        />
      </View>
      <FlatList
        data={codes}
        keyExtractor={code => code}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={CONTENT_CLASS}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === codes.length - 1}>
            {renderRow(item)}
          </CardSlice>
        )}
        ListEmptyComponent={
          <EmptyState
            glyph={SearchX}
            title={t('typingLanguages.noMatch')}
            message={noMatchMessage}
          />
        }
      />
    </>
  );
}
