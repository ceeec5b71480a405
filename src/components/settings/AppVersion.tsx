import { Image, StyleSheet, View } from 'react-native';
import logo from '../../assets/logo.png';
import { useServices } from '../../context/AppContext';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';

export function AppVersion() {
  const { appVersion } = useServices().config;
  return (
    <View style={styles.container}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <AppText variant="caption" color="textMuted">
        Tamarack {appVersion}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  logo: { width: 36, height: 36 },
});
