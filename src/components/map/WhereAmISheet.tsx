import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/AppContext';
import { formatTimestamp } from '../../domain/dateText';
import { joinDetails } from '../../domain/labels';
import {
  formatCoordinates,
  formatPositionAge,
  formatWalkingDistance,
} from '../../domain/map/mapText';
import type { MapContent } from '../../hooks/map/useMapContent';
import { useVisitor, type Visitor } from '../../hooks/map/useVisitor';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useNow } from '../../hooks/useDevice';
import { useSetting } from '../../hooks/useSettings';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ShareButton } from '../common/ShareButton';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { MapSheet } from './MapSheet';
import { NearbyRows } from './NearbyRows';

function Coordinates({ visitor }: { visitor: Visitor }) {
  const styles = useStyles();
  const { clock } = useServices();
  const now = useNow();
  const accuracy = formatWalkingDistance(
    visitor.accuracyM,
    useSetting('units'),
  );
  const time = formatTimestamp(
    new Date(visitor.timestampMs),
    now,
    clock.getTimeZone(),
  );
  return (
    <View style={styles.coordinates}>
      <View accessible style={styles.texts}>
        <AppText selectable variant="figure">
          {formatCoordinates(visitor)}
        </AppText>
        <AppText
          variant="caption"
          color={visitor.isStale ? 'warning' : 'textMuted'}
        >
          {joinDetails(
            `Accurate to ${accuracy}`,
            visitor.isStale && formatPositionAge(visitor.timestampMs, now),
          )}
        </AppText>
      </View>
      <ShareButton
        lines={[
          // Signed decimal degrees, which every maps app and dispatcher accepts.
          `My location: ${visitor.lat.toFixed(5)}, ${visitor.lng.toFixed(5)}`,
          `Accurate to ${accuracy}, as of ${time}`,
        ]}
      />
    </View>
  );
}

function MissingPosition() {
  const { status, enableLocation } = useLocationAccess();
  if (status === 'on') {
    return (
      <>
        <Skeleton>
          <SkeletonBlock height={60} />
        </Skeleton>
        <AppText color="textMuted">
          Finding your location. It needs no signal, and is quickest under open
          sky.
        </AppText>
      </>
    );
  }
  return (
    <>
      <AppText color="textMuted">
        See your coordinates, and the way to the nearest trail, parking and
        restroom. It works without signal.
      </AppText>
      <Button label="Turn on location" onPress={enableLocation} />
    </>
  );
}

export function WhereAmISheet({ content }: { content: MapContent }) {
  const visitor = useVisitor();
  return (
    <MapSheet title="Where am I">
      {visitor ? (
        <>
          <Coordinates visitor={visitor} />
          <NearbyRows position={visitor} content={content} />
          <AppText variant="caption" color="textMuted">
            Distances are straight lines, not walking routes.
          </AppText>
        </>
      ) : (
        <MissingPosition />
      )}
    </MapSheet>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    coordinates: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: 14,
      padding: 10,
      borderRadius: RADII.field,
      backgroundColor: colors.background,
    },
    texts: { flex: 1 },
  }),
);
