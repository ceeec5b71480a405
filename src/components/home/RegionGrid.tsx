import { useMemo } from 'react';
import { groupBy } from '../../domain/collections';
import { formatCount } from '../../domain/labels';
import { useCollection } from '../../hooks/useCatalog';
import { useOpenTab } from '../../hooks/useOpenTab';
import { pickIllustration } from '../../styles/illustrations';
import { ArtworkGrid, ArtworkTile } from '../common/ArtworkGrid';
import { Section } from '../common/Section';

export function RegionGrid() {
  const openTab = useOpenTab();
  const properties = useCollection('properties');
  const propertiesByRegion = useMemo(
    () => groupBy(properties, property => property.regionId),
    [properties],
  );
  const regions = useCollection('regions').filter(({ id }) =>
    propertiesByRegion.has(id),
  );
  if (regions.length === 0) {
    return null;
  }
  return (
    <Section title="Explore by region">
      <ArtworkGrid>
        {regions.map(({ id, name }) => {
          const members = propertiesByRegion.get(id) ?? [];
          const cover = members.find(
            ({ type, heroThumbnailUrl }) => type === 'park' && heroThumbnailUrl,
          );
          return (
            <ArtworkTile
              key={id}
              title={name}
              subtitle={formatCount(members.length, 'place')}
              url={cover?.heroThumbnailUrl}
              fallback={pickIllustration(id)}
              onPress={() =>
                openTab({ screen: 'Explore', params: { regionId: id } })
              }
            />
          );
        })}
      </ArtworkGrid>
    </Section>
  );
}
