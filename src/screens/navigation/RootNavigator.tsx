import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { type Theme, useTheme } from '../../theme/ThemeProvider';
import { ClearLocalDataDialog } from '../account/dialogs/ClearLocalDataDialog';
import { DeleteAccountDialog } from '../account/dialogs/DeleteAccountDialog';
import { PasswordResetScreen } from '../account/PasswordResetScreen';
import { PlansScreen } from '../account/PlansScreen';
import {
  ClearHistoryDialog,
  DeletePinDialog,
  RemoveAllWordsDialog,
  ResetHistoryDialog,
} from '../privacy/dialogs/confirmations';
import { EditPinDialog } from '../privacy/dialogs/EditPinDialog';
import { PrivacyScreen } from '../privacy/PrivacyScreen';
import { AddLanguageScreen } from '../settings/AddLanguageScreen';
import { LanguagesScreen } from '../settings/LanguagesScreen';
import { LicensesScreen } from '../settings/LicensesScreen';
import { LicenseTextScreen } from '../settings/LicenseTextScreen';
import { MyLanguageScreen } from '../settings/MyLanguageScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';
import { usePendingDestination } from './usePendingDestination';

const Stack = createNativeStackNavigator<StackRoutes>();

function createNavigationTheme({ name, colors }: Theme): NavigationTheme {
  return {
    dark: name !== 'light',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function RootNavigator() {
  const navigationTheme = createNavigationTheme(useTheme());
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  usePendingDestination(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Languages" component={LanguagesScreen} />
        <Stack.Screen name="AddLanguage" component={AddLanguageScreen} />
        <Stack.Screen name="MyLanguage" component={MyLanguageScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Group
          screenOptions={{
            presentation: 'transparentModal',
            animation: 'fade',
          }}
        >
          <Stack.Screen name="ClearHistory" component={ClearHistoryDialog} />
          <Stack.Screen name="ResetHistory" component={ResetHistoryDialog} />
          <Stack.Screen name="EditPin" component={EditPinDialog} />
          <Stack.Screen name="DeletePin" component={DeletePinDialog} />
          <Stack.Screen
            name="RemoveAllWords"
            component={RemoveAllWordsDialog}
          />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountDialog} />
          <Stack.Screen
            name="ClearLocalData"
            component={ClearLocalDataDialog}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
