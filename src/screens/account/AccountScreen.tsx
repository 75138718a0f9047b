import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { LoadingState } from '../../components/EmptyState';
import { useAction } from '../../components/hooks/useAction';
import { TabScreen } from '../../components/Screen';
import { useCore } from '../../core/CoreProvider';
import { t } from '../../i18n';
import { OfflineBanner } from './components/OfflineBanner';
import { CredentialsSection } from './sections/CredentialsSection';
import { SignedInSection } from './sections/SignedInSection';
import { VerificationSection } from './sections/VerificationSection';

export function AccountScreen() {
  const core = useCore();
  const isLoading = useStore(core.account.state, state => state.isLoading);
  const account = useStore(core.account.state, state => state.account);
  const [emailToCorrect, setEmailToCorrect] = useState<string | null>(null);
  const [hasJustSignedUp, setHasJustSignedUp] = useState(false);
  const signOutAction = useAction();
  const signOut = () => signOutAction.run(core.account.signOut);

  // The form has read the address when it mounted; a later account must not see it.
  useEffect(() => setEmailToCorrect(null), [account?.userId]);

  return (
    // The key discards the forms, outcomes and scroll position of the previous account.
    <TabScreen key={account?.userId} title={t('tab.account')}>
      <OfflineBanner />
      {isLoading && <LoadingState />}
      {account === null && signOutAction.error !== null && (
        <Banner
          kind="error"
          message={t('account.signOutFailed')}
          action={{ label: t('common.retry'), onPress: signOut }}
        />
      )}
      {!isLoading && account === null && (
        <CredentialsSection
          emailToCorrect={emailToCorrect}
          onSubmit={mode => setHasJustSignedUp(mode === 'signUp')}
        />
      )}
      {account?.verified === false && (
        <VerificationSection
          email={account.email}
          hasJustSignedUp={hasJustSignedUp}
          onEmailToCorrectChange={setEmailToCorrect}
          onSignOut={signOut}
        />
      )}
      {account?.verified && (
        <SignedInSection account={account} onSignOut={signOut} />
      )}
    </TabScreen>
  );
}
