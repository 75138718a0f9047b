import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { type Glyph, Icon } from '../../components/Icon';
import { t } from '../../i18n';
import { useTheme } from '../../theme/ThemeProvider';
import { AccountScreen } from '../account/AccountScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SetupScreen } from '../setup/SetupScreen';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 72;

const Tab = createBottomTabNavigator<TabRoutes>();

const styles = StyleSheet.create({
  icon: { width: 64, height: 32, marginBottom: 2 },
});

function createTabOptions(
  title: string,
  glyph: Glyph,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <View
        className={`h-8 w-16 items-center justify-center rounded-full ${
          focused ? 'bg-control' : 'bg-transparent'
        }`}
      >
        <Icon glyph={glyph} size={22} tone={focused ? 'accent' : 'mutedText'} />
      </View>
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        size="caption"
        weight={focused ? 'semibold' : 'medium'}
        tone={focused ? 'accent' : 'mutedText'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </AppText>
    ),
  };
}

export function Tabs() {
  const { bottom } = useSafeAreaInsets();
  const { hasOutlines } = useTheme();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarIconStyle: styles.icon,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: 4,
          borderTopWidth: hasOutlines ? 1 : 0,
          elevation: 0,
        },
      }}
    >
      <Tab.Screen
        name="Setup"
        component={SetupScreen}
        options={createTabOptions(t('tab.setup'), ListChecks)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tab.settings'), SlidersHorizontal)}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions(t('tab.account'), CircleUserRound)}
      />
    </Tab.Navigator>
  );
}
