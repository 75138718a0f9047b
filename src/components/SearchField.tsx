import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { t } from '../i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
}

export function SearchField({
  label,
  query,
  onChange,
  onFocus,
}: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={t('companion.search')}
      value={query}
      onChangeText={onChange}
      onFocus={onFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon glyph={Search} size={18} tone="mutedText" />}
      trailing={
        query !== '' && (
          <IconButton
            glyph={X}
            label={t('companion.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
