import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { ScreenErrorBoundary } from '../components/common/ScreenErrorBoundary';
import { useServices } from '../context/AppContext';
import { AlertsScreen } from '../screens/AlertsScreen';
import { EventDetailScreen } from '../screens/EventDetailScreen';
import { EventsScreen } from '../screens/EventsScreen';
import { ExploreScreen } from '../screens/ExploreScreen';
import { FavoritesScreen } from '../screens/FavoritesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { MapScreen } from '../screens/MapScreen';
import { PassFormScreen } from '../screens/PassFormScreen';
import { PassViewScreen } from '../screens/PassViewScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { PropertyDetailScreen } from '../screens/PropertyDetailScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShopScreen } from '../screens/ShopScreen';
import { TrailsScreen } from '../screens/TrailsScreen';
import { WalletScreen } from '../screens/WalletScreen';
import { useTheme, type Theme } from '../styles/theme';
import type { StackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useIncomingLinks } from './useIncomingLinks';

const Stack = createNativeStackNavigator<StackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

/** Screens draw their own headers. */
const SCREEN_OPTIONS = { headerShown: false };

function renderScreenLayout({ children }: PropsWithChildren) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function createNavigationTheme({
  colorScheme,
  colors,
}: Theme): NavigationTheme {
  const base = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.background } };
}

function TabNavigator() {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
    </Tab.Navigator>
  );
}

export function AppNavigator() {
  const { system } = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigation = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useIncomingLinks(navigation, isReady);

  function handleReady() {
    setIsReady(true);
    system.hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      onReady={handleReady}
    >
      <Stack.Navigator
        screenOptions={{
          ...SCREEN_OPTIONS,
          statusBarStyle: theme.colorScheme === 'dark' ? 'light' : 'dark',
        }}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PropertyDetail" component={PropertyDetailScreen} />
        <Stack.Screen name="Trails" component={TrailsScreen} />
        <Stack.Screen name="Events" component={EventsScreen} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Favorites" component={FavoritesScreen} />
        <Stack.Screen name="Shop" component={ShopScreen} />
        <Stack.Screen name="PassForm" component={PassFormScreen} />
        <Stack.Screen name="PassView" component={PassViewScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
