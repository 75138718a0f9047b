import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Setup: undefined;
  Settings: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Languages: undefined;
  AddLanguage: undefined;
  MyLanguage: undefined;
  Privacy: undefined;
  Licenses: undefined;
  LicenseText: { index: number };
  PasswordReset: { email: string };
  Plans: undefined;
  ClearHistory: undefined;
  ResetHistory: undefined;
  /** Without `id`, adds a pinned item. */
  EditPin: { id?: string };
  DeletePin: { id: string };
  RemoveAllWords: undefined;
  DeleteAccount: undefined;
  ClearLocalData: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
