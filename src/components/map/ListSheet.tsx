import OctagonX from 'lucide-react-native/icons/octagon-x';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapFeature, Property, Trail } from '../../domain/content';
import {
  formatCount,
  joinDetails,
  PROPERTY_TYPE_LABELS,
} from '../../domain/labels';
import { getVisibleBounds } from '../../domain/map/camera';
import { FEATURE_KIND_LABELS } from '../../domain/map/mapText';
import { findVisibleItems } from '../../domain/map/visibleItems';
import { useMapActions, useMapState } from '../../hooks/map/mapStore';
import type { MapContent } from '../../hooks/map/useMapContent';
import { useCollection } from '../../hooks/useCatalog';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { TrailRow } from '../property/TrailRow';
import { MapSheet } from './MapSheet';
import { FeatureSymbol, PropertySymbol } from './MapSymbol';

type Row = { id: string } & (
  { trail: Trail } | { feature: MapFeature } | { property: Property }
);

/** Everything in view as a list, for screen readers and anyone who prefers it. */
export function ListSheet({ content }: { content: MapContent }) {
  const { maps, closedTrailIds, closedFeatureIds } = content;
  const allProperties = useCollection('properties');
  const camera = useMapState(state => state.camera);
  const size = useMapState(state => state.size);
  const { showTrail, showFeature, showProperty } = useMapActions();

  const { trails, features, properties } = useMemo(
    () =>
      findVisibleItems(
        getVisibleBounds(camera, size),
        camera.center,
        allProperties,
        maps,
      ),
    [camera, size, allProperties, maps],
  );
  const rows: Row[] = [
    ...trails.map(trail => ({ id: `trail/${trail.id}`, trail })),
    ...features.map(feature => ({ id: `feature/${feature.id}`, feature })),
    ...properties.map(property => ({
      id: `property/${property.id}`,
      property,
    })),
  ];

  function renderRow(row: Row) {
    if ('trail' in row) {
      const { trail } = row;
      return (
        <TrailRow
          trail={trail}
          isClosed={closedTrailIds.has(trail.id)}
          onPress={() => showTrail(trail)}
        />
      );
    }
    if ('feature' in row) {
      const { feature } = row;
      return (
        <ListRow
          title={feature.name}
          subtitle={FEATURE_KIND_LABELS[feature.kind]}
          leading={<FeatureSymbol kind={feature.kind} />}
          badge={
            closedFeatureIds.has(feature.id) && (
              <Badge label="Closed" icon={OctagonX} tone="closure" />
            )
          }
          onPress={() => showFeature(feature)}
        />
      );
    }
    const { property } = row;
    return (
      <ListRow
        title={property.name}
        subtitle={PROPERTY_TYPE_LABELS[property.type]}
        leading={<PropertySymbol type={property.type} />}
        onPress={() => showProperty(property, { hasCard: true })}
      />
    );
  }

  return (
    <MapSheet
      title="In view"
      subtitle={joinDetails(
        trails.length > 0 && formatCount(trails.length, 'trail'),
        features.length > 0 && formatCount(features.length, 'feature'),
        properties.length > 0 && formatCount(properties.length, 'place'),
      )}
      items={rows}
      renderItem={row => <View style={styles.row}>{renderRow(row)}</View>}
    >
      {rows.length === 0 && (
        <AppText color="textMuted">
          Nothing to list here. Zoom out, or search for a place.
        </AppText>
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  // With a row's own padding, this lines it up with the sheet's title.
  row: { paddingHorizontal: 2 },
});
