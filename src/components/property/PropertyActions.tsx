import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Tent from 'lucide-react-native/icons/tent';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Property } from '../../domain/content';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useOpenTab } from '../../hooks/useOpenTab';
import { SPACING } from '../../styles/tokens';
import { Button } from '../common/Button';
import { ContactSheet } from './ContactSheet';

export function PropertyActions({ property }: { property: Property }) {
  const { id: propertyId, phone, reservationUrl, websiteUrl } = property;
  const { openDirections, openWebUrl } = useExternalLinks();
  const openTab = useOpenTab();
  const [isContactOpen, setIsContactOpen] = useState(false);
  return (
    <View style={styles.actions}>
      <Button
        label="Directions"
        icon={Navigation}
        onPress={() => openDirections(property)}
        style={styles.button}
      />
      <Button
        label="Trail map"
        icon={MapIcon}
        variant="tonal"
        onPress={() => openTab({ screen: 'Map', params: { propertyId } })}
        style={styles.button}
      />
      {reservationUrl ? (
        <Button
          label="Reserve camping"
          icon={Tent}
          variant="tonal"
          onPress={() => openWebUrl(reservationUrl)}
          style={styles.button}
        />
      ) : null}
      {phone || websiteUrl ? (
        <Button
          label="Call/website"
          icon={Phone}
          variant="tonal"
          onPress={() => setIsContactOpen(true)}
          style={styles.button}
        />
      ) : null}
      {isContactOpen && (
        <ContactSheet
          property={property}
          onClose={() => setIsContactOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Two to a line; a label that needs more than half takes a whole line.
  button: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
});
