import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { createThemedStyles } from '../styles/theme';
import { SPACING } from '../styles/tokens';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Explore: Compass,
  Map: MapIcon,
  Wallet: WalletCards,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function openTab(route: { key: string; name: string }) {
    // Lists scroll to the top on this event, when their tab is already open.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, undefined, { merge: true });
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, SPACING.sm) },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon
                icon={TAB_ICONS[route.name as keyof TabParamList]}
                size={22}
                color={color}
              />
            </View>
            <AppText
              variant="micro"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
    indicator: {
      width: 56,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 15,
      // Without a background from the start, Android drops the radius later.
      backgroundColor: colors.surface,
    },
    selectedIndicator: { backgroundColor: colors.accentTint },
  }),
);
