import { MissingRecord } from '../components/catalog/MissingRecord';
import { OfflineBanner } from '../components/catalog/OfflineBanner';
import { AppText } from '../components/common/AppText';
import { Section } from '../components/common/Section';
import { ShareButton } from '../components/common/ShareButton';
import { FavoriteButton } from '../components/property/FavoriteButton';
import { FeeTable } from '../components/property/FeeTable';
import { HoursCard } from '../components/property/HoursCard';
import { PropertyActions } from '../components/property/PropertyActions';
import { PropertyAlerts } from '../components/property/PropertyAlerts';
import { PropertyEvents } from '../components/property/PropertyEvents';
import {
  AmenityList,
  KnowBeforeYouGo,
  MustSeeList,
} from '../components/property/PropertyFacts';
import { PropertyHeroScreen } from '../components/property/PropertyHeroScreen';
import { PropertyTitle } from '../components/property/PropertyTitle';
import { PropertyTrails } from '../components/property/PropertyTrails';
import { shortenPropertyName } from '../domain/labels';
import { useProperty } from '../hooks/useCatalog';
import { useLocationUpdates } from '../hooks/useLocation';
import { buildPropertyUrl } from '../navigation/deepLinks';
import type { StackScreenProps } from '../navigation/routes';

export function PropertyDetailScreen({
  route,
}: StackScreenProps<'PropertyDetail'>) {
  const { propertyId, alertId } = route.params;
  const property = useProperty(propertyId);
  useLocationUpdates('coarse');
  if (!property) {
    return <MissingRecord noun="place" />;
  }
  const { name, summary, websiteUrl } = property;
  const actions = (
    <>
      <ShareButton
        lines={[name, summary, websiteUrl ?? buildPropertyUrl(propertyId)]}
      />
      <FavoriteButton property={property} />
    </>
  );
  return (
    // A link to another property reuses this screen; the key resets its scroll position.
    <PropertyHeroScreen
      key={propertyId}
      property={property}
      title={shortenPropertyName(name)}
      actions={actions}
    >
      <PropertyTitle property={property} />
      <OfflineBanner />
      <HoursCard property={property} />
      <PropertyAlerts property={property} openedAlertId={alertId} />
      <PropertyActions property={property} />
      {summary ? (
        <Section title="About">
          <AppText>{summary}</AppText>
        </Section>
      ) : null}
      <FeeTable fees={property.fees} />
      <KnowBeforeYouGo property={property} />
      <AmenityList property={property} />
      <MustSeeList property={property} />
      <PropertyTrails property={property} />
      <PropertyEvents propertyId={propertyId} />
    </PropertyHeroScreen>
  );
}
