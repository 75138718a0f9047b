import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { signInSchema, signUpSchema } from '../../../account/form-schemas';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { EmailField, PasswordField } from '../components/fields';
import { SubmitButton } from '../components/SubmitButton';
import { useAccountForm } from '../hooks/useAccountForm';

export type CredentialsMode = 'signIn' | 'signUp';

interface CredentialsSectionProps {
  /** A mistyped address to correct. It opens the sign-up form. */
  emailToCorrect: string | null;
  onSubmit: (mode: CredentialsMode) => void;
}

export function CredentialsSection({
  emailToCorrect,
  onSubmit,
}: CredentialsSectionProps) {
  const { account, pendingDestination } = useCore();
  const navigation = useNavigation();
  const hasSessionExpired = useStore(
    account.state,
    state => state.hasSessionExpired,
  );
  const [mode, setMode] = useState<CredentialsMode>(
    emailToCorrect === null ? 'signIn' : 'signUp',
  );
  const form = useAccountForm({
    schema: mode === 'signIn' ? signInSchema : signUpSchema,
    defaultValues: { email: emailToCorrect ?? '', password: '' },
    onSubmit: credentials => {
      onSubmit(mode);
      return account[mode](credentials);
    },
  });

  useEffect(
    () =>
      pendingDestination.subscribe(destination => {
        if (destination === 'signIn') {
          setMode('signIn');
        }
      }),
    [pendingDestination],
  );

  return (
    <>
      <AppText tone="mutedText">{t('account.introduction')}</AppText>
      {hasSessionExpired && (
        <Banner kind="warning" message={t('account.sessionExpired')} />
      )}
      <SegmentedControl
        label={t('account.modeLabel')}
        surface="screen"
        options={[
          { value: 'signIn', label: t('account.signIn') },
          { value: 'signUp', label: t('account.signUp') },
        ]}
        value={mode}
        onChange={nextMode => {
          setMode(nextMode);
          form.clearErrors();
        }}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew={mode === 'signUp'}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t(`account.${mode}`)} form={form} />
      {mode === 'signIn' && (
        <Button
          variant="link"
          label={t('account.forgotPassword')}
          onPress={() =>
            navigation.navigate('PasswordReset', {
              email: form.getValues('email'),
            })
          }
        />
      )}
    </>
  );
}
