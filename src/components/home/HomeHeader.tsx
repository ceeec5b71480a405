import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import Settings from 'lucide-react-native/icons/settings';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import logo from '../../assets/logo.png';
import { useFavoriteAlerts } from '../../hooks/useFavorites';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { headerStyles } from '../common/ScreenHeader';

const MIN_WIDTH_WITH_LOGO = 350;

export function HomeHeader() {
  const navigation = useNavigation();
  const alertCount = useFavoriteAlerts().length;
  const hasSpaceForLogo = useWindowDimensions().width >= MIN_WIDTH_WITH_LOGO;
  return (
    <View style={headerStyles.header}>
      <View style={styles.brand}>
        {hasSpaceForLogo && (
          <Image aria-hidden source={logo} style={styles.logo} />
        )}
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.name}
        >
          Tamarack
        </AppText>
      </View>
      <IconButton
        icon={Heart}
        label="Favorites"
        onPress={() => navigation.navigate('Favorites')}
      />
      <IconButton
        icon={Bell}
        label={
          alertCount > 0 ? `Alerts, ${alertCount} for your favorites` : 'Alerts'
        }
        badgeCount={alertCount}
        onPress={() => navigation.navigate('Alerts')}
      />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  logo: { width: 32, height: 32 },
  name: { flexShrink: 1 },
});
