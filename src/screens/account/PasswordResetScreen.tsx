import { useState } from 'react';
import { ScreenScroll, StackScreen } from '../../components/Screen';
import { t } from '../../i18n';
import type { RouteProps } from '../navigation/routes';
import { OfflineBanner } from './components/OfflineBanner';
import { ResetConfirmationSection } from './sections/ResetConfirmationSection';
import { ResetRequestSection } from './sections/ResetRequestSection';

export function PasswordResetScreen({ route }: RouteProps<'PasswordReset'>) {
  const [email, setEmail] = useState(route.params.email);
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  return (
    <StackScreen title={t('reset.title')}>
      <ScreenScroll>
        <OfflineBanner />
        {isCodeRequested ? (
          <ResetConfirmationSection
            email={email}
            onChangeEmail={() => setIsCodeRequested(false)}
          />
        ) : (
          <ResetRequestSection
            initialEmail={email}
            onRequested={requestedEmail => {
              setEmail(requestedEmail);
              setIsCodeRequested(true);
            }}
          />
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
