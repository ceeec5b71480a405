import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet, Switch, View } from 'react-native';
import { useServices } from '../../context/AppContext';
import {
  usePermissionStatus,
  useRequestPermission,
} from '../../hooks/usePermission';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useTheme } from '../../styles/theme';
import { LIGHT_COLORS, SPACING } from '../../styles/tokens';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

/** Dark enough for the white thumb in both themes. */
const OFF_TRACK_COLOR = LIGHT_COLORS.textMuted;

export function PushAlertsCard() {
  const { permissions } = useServices();
  const { colors } = useTheme();
  const alertsEnabled = useSetting('alertsEnabled');
  const permissionStatus = usePermissionStatus('notifications');
  const requestPermission = useRequestPermission();
  const updateSettings = useUpdateSettings();

  async function setAlertsEnabled(isEnabled: boolean) {
    // Stored first, so that alerts start once the system settings allow them.
    await updateSettings({ alertsEnabled: isEnabled });
    if (isEnabled) {
      await requestPermission('notifications');
    }
  }

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Bell} />}
        title="Push alerts"
        subtitle="For your favorite places"
        trailing={
          <Switch
            // Unlike `View`, `Switch` does not translate `aria-label`.
            accessibilityLabel="Push alerts"
            value={alertsEnabled && permissionStatus === 'granted'}
            onValueChange={setAlertsEnabled}
            trackColor={{ false: OFF_TRACK_COLOR, true: colors.accent }}
            ios_backgroundColor={OFF_TRACK_COLOR}
            thumbColor={colors.onImage}
            hitSlop={SPACING.md}
          />
        }
      />
      {permissionStatus === 'denied' && (
        <View style={styles.hint}>
          <Banner
            icon={BellOff}
            message="Notifications are off for Tamarack. Turn them on in your phone's Settings."
            action={{
              label: 'Open',
              accessibilityLabel: "Open your phone's Settings",
              onPress: permissions.openSettings,
            }}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 14, paddingBottom: 14 },
});
