import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { type Theme, useTheme } from '../../theme/ThemeProvider';
import { ClearLocalDataDialog } from '../account/dialogs/ClearLocalDataDialog';
import { DeleteAccountDialog } from '../account/dialogs/DeleteAccountDialog';
import { PasswordResetScreen } from '../account/PasswordResetScreen';
import { PlansScreen } from '../account/PlansScreen';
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
      <StatusBar
        barStyle={navigationTheme.dark ? 'light-content' : 'dark-content'}
      />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Group
          screenOptions={{
            presentation: 'transparentModal',
            animation: 'fade',
          }}
        >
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
