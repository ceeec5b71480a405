import { useMapState } from '../../hooks/map/mapStore';
import type { MapContent } from '../../hooks/map/useMapContent';
import type { Selection } from '../../domain/map/selection';
import { useProperty } from '../../hooks/useCatalog';
import { AppText } from '../common/AppText';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { FeatureSheet } from './FeatureSheet';
import { LayerSheet } from './LayerSheet';
import { ListSheet } from './ListSheet';
import { MapSheet } from './MapSheet';
import { PropertySheet } from './PropertySheet';
import { TrailSheet } from './TrailSheet';
import { WhereAmISheet } from './WhereAmISheet';

const NOUNS = { property: 'place', trail: 'trail', feature: 'feature' };

function MessageSheet({ title, message }: { title: string; message: string }) {
  return (
    <MapSheet title={title}>
      <AppText color="textMuted">{message}</AppText>
    </MapSheet>
  );
}

function SelectionSheet({
  selection,
  content,
}: {
  selection: Selection;
  content: MapContent;
}) {
  const { kind, propertyId } = selection;
  const { maps, missingIds, selected } = content;
  const { trail, segment, feature } = selected;
  const property = useProperty(propertyId);

  if (property && kind === 'property') {
    return <PropertySheet key={propertyId} property={property} />;
  }
  if (property && trail) {
    return (
      <TrailSheet
        key={trail.id}
        property={property}
        trail={trail}
        highlightedSegment={segment}
        maps={maps}
      />
    );
  }
  if (property && feature) {
    return (
      <FeatureSheet key={feature.id} property={property} feature={feature} />
    );
  }
  if (!property?.mapBounds || maps.some(map => map.propertyId === propertyId)) {
    return (
      <MessageSheet
        title="No longer listed"
        message={`This ${NOUNS[kind]} is no longer listed.`}
      />
    );
  }
  if (missingIds.includes(propertyId)) {
    return (
      <MessageSheet
        title={property.name}
        message={`This ${NOUNS[kind]} opens as soon as its map is downloaded.`}
      />
    );
  }
  return (
    <MapSheet title={property.name}>
      <Skeleton>
        <SkeletonBlock height={60} />
        <SkeletonBlock height={16} width="70%" />
      </Skeleton>
    </MapSheet>
  );
}

/** The open panel, or else the selection's sheet. */
export function ActiveSheet({ content }: { content: MapContent }) {
  const panel = useMapState(state => state.panel);
  const selection = useMapState(state => state.selection);
  // The search results need the room, and the keyboard would cover a sheet.
  if (useMapState(state => state.isSearching)) {
    return null;
  }
  switch (panel) {
    case 'layers':
      return <LayerSheet />;
    case 'list':
      return <ListSheet content={content} />;
    case 'whereAmI':
      return <WhereAmISheet content={content} />;
    case null:
      return (
        selection && <SelectionSheet selection={selection} content={content} />
      );
  }
}
