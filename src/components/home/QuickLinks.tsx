import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenTab } from '../../hooks/useOpenTab';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function QuickLinks() {
  const styles = useStyles();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isLargeText = useIsLargeText();
  const links = [
    {
      label: 'Explore',
      icon: Compass,
      onPress: () => openTab({ screen: 'Explore' }),
    },
    { label: 'Map', icon: MapIcon, onPress: () => openTab({ screen: 'Map' }) },
    {
      label: 'Events',
      icon: CalendarDays,
      onPress: () => navigation.navigate('Events'),
    },
    {
      label: 'Wallet',
      icon: WalletCards,
      onPress: () => openTab({ screen: 'Wallet' }),
    },
    {
      label: 'Shop',
      icon: ShoppingBag,
      onPress: () => navigation.navigate('Shop'),
    },
  ];
  return (
    <View style={styles.links}>
      {links.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.link, isLargeText && styles.wideLink]}
        >
          <View style={styles.tile}>
            <Icon icon={icon} size={24} color="accent" />
          </View>
          <AppText
            variant="caption"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    // With large text the links wrap onto further lines.
    links: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACING.sm,
      paddingTop: SPACING.xs,
    },
    link: { flexGrow: 1, flexBasis: '10%', gap: 6 },
    wideLink: { flexBasis: '40%' },
    tile: {
      height: 54,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.card,
      backgroundColor: colors.accentTint,
    },
    label: { textAlign: 'center', fontWeight: '500' },
  }),
);
