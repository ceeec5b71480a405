import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

export interface MapParams {
  propertyId: string;
  trailId?: string;
}

export type TabParamList = {
  Home: undefined;
  Explore: { regionId?: string } | undefined;
  Map: MapParams | undefined;
  Wallet: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PropertyDetail: { propertyId: string; alertId?: string };
  Trails: { propertyId: string };
  Events: undefined;
  EventDetail: { eventId: string };
  Alerts: undefined;
  Favorites: undefined;
  Shop: undefined;
  PassForm: { passId: string } | undefined;
  PassView: { passId: string };
  Settings: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  BottomTabScreenProps<TabParamList, Name>;

declare global {
  // Types `useNavigation()` throughout the app.
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
