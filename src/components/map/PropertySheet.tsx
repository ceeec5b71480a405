import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import RouteOff from 'lucide-react-native/icons/route-off';
import { StyleSheet, View } from 'react-native';
import type { Property } from '../../domain/content';
import { joinDetails, PROPERTY_TYPE_LABELS } from '../../domain/labels';
import { useMapActions } from '../../hooks/map/mapStore';
import { useRegionName } from '../../hooks/useCatalog';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { OpenStatusText } from '../property/OpenStatusText';
import { PropertyThumbnail } from '../property/PropertyThumbnail';
import { IconLine } from './IconLine';
import { MapSheet } from './MapSheet';
import { SelectionAlerts } from './SelectionAlerts';

const THUMBNAIL_SIZE = 76;

/** The card of a pin. */
export function PropertySheet({ property }: { property: Property }) {
  const navigation = useNavigation();
  const { showProperty } = useMapActions();
  const regionName = useRegionName(property.regionId);
  return (
    <MapSheet
      title={property.name}
      subtitle={joinDetails(PROPERTY_TYPE_LABELS[property.type], regionName)}
    >
      <SelectionAlerts property={property} />
      {!property.mapBounds && (
        <IconLine icon={RouteOff} text="This place has no trail map yet." />
      )}
      <View style={styles.overview}>
        <PropertyThumbnail property={property} size={THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <OpenStatusText property={property} />
          {property.summary ? (
            <AppText variant="caption" numberOfLines={3}>
              {property.summary}
            </AppText>
          ) : null}
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Details"
          icon={Info}
          onPress={() =>
            navigation.navigate('PropertyDetail', { propertyId: property.id })
          }
          style={styles.button}
        />
        {property.mapBounds && (
          <Button
            label="Trail map"
            icon={MapIcon}
            variant="tonal"
            onPress={() => showProperty(property)}
            style={styles.button}
          />
        )}
      </View>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
