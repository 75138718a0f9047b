import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { useAnnouncement } from './hooks/useAnnouncement';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextFieldHandle>;
  label: string;
  /** Keeps `label` for screen readers only, where a heading or icon already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  className = '',
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error ?? null);
  const focusClass = isFocused ? 'border-accent' : 'border-border';
  const borderClass = error === undefined ? focusClass : 'border-danger';
  const heightClass = inputProps.multiline ? 'max-h-48 min-h-24' : 'min-h-12';

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <AppText size="label" weight="medium" className="px-1">
          {label}
        </AppText>
      )}
      {/* Android scrolls only the input into view, so the keyboard would cover an error below it. */}
      {error !== undefined && (
        <AppText role="alert" size="label" tone="danger" className="px-1">
          {error}
        </AppText>
      )}
      <View
        className={`flex-row items-center rounded-2xl border bg-card ${borderClass}`}
      >
        {leading !== undefined && <View className="-mr-2 pl-4">{leading}</View>}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-4 py-3 font-regular text-[16px] text-text ${heightClass} ${className}`}
          {...inputProps}
        />
        {trailing}
      </View>
      {hint !== undefined && error === undefined && (
        <AppText size="caption" tone="mutedText" className="px-1">
          {hint}
        </AppText>
      )}
    </View>
  );
}
