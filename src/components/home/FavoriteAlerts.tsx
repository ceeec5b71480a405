import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { findById } from '../../domain/collections';
import { formatCount } from '../../domain/labels';
import { useCollection } from '../../hooks/useCatalog';
import { useFavoriteAlerts } from '../../hooks/useFavorites';
import { SPACING } from '../../styles/tokens';
import { AlertLink } from '../alerts/AlertCard';
import { Button } from '../common/Button';

const MAX_SHOWN_COUNT = 3;

export function FavoriteAlerts() {
  const navigation = useNavigation();
  const properties = useCollection('properties');
  const alerts = useFavoriteAlerts();
  const hiddenCount = alerts.length - MAX_SHOWN_COUNT;
  if (alerts.length === 0) {
    return null;
  }
  return (
    <View testID="home-alerts" style={styles.list}>
      {alerts.slice(0, MAX_SHOWN_COUNT).map(alert => {
        const { id: alertId, propertyId } = alert;
        const property = findById(properties, propertyId);
        return (
          property && (
            <AlertLink
              key={alertId}
              alert={alert}
              property={property}
              onPress={() =>
                navigation.navigate('PropertyDetail', { propertyId, alertId })
              }
            />
          )
        );
      })}
      {hiddenCount > 0 && (
        <Button
          label={`See ${formatCount(hiddenCount, 'more alert')}`}
          variant="neutral"
          onPress={() => navigation.navigate('Alerts')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
