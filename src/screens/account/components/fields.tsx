import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  CODE_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../account/form-schemas';
import { FormField, type FormFieldProps } from '../../../components/FormField';
import { IconButton } from '../../../components/IconButton';
import { t } from '../../../i18n';

type FieldProps<Values extends FieldValues> = Omit<
  FormFieldProps<Values>,
  'label'
> & {
  label?: string;
};

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values>,
) {
  return (
    <FormField
      label={t('form.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

interface PasswordFieldProps {
  /** The user is choosing a password, so a password manager may offer one. */
  isNew: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: FieldProps<Values> & PasswordFieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      label={t('form.password')}
      hint={
        isNew
          ? t('form.passwordHint', { count: MIN_PASSWORD_LENGTH })
          : undefined
      }
      secureTextEntry={!isVisible}
      // Keeps the field protected: as plain text, a keyboard would learn the password.
      keyboardType={isVisible ? 'visible-password' : 'default'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          glyph={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(
  props: FieldProps<Values>,
) {
  return (
    <FormField
      label={t('form.code', { count: CODE_LENGTH })}
      inputMode="numeric"
      autoComplete="one-time-code"
      className="tracking-[4px]"
      {...props}
    />
  );
}
