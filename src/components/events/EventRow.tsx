import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../domain/calendar';
import { formatDayOfMonth, formatMonth } from '../../domain/dateText';
import type { EventListing } from '../../domain/events';
import { formatEventStart } from '../../domain/eventText';
import { joinDetails, shortenPropertyName } from '../../domain/labels';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { SpotlightBadge } from './SpotlightBadge';

export interface EventRowProps {
  listing: EventListing;
  showsProperty?: boolean;
}

function DateTile({ date }: { date: CalendarDate }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <AppText variant="micro" color="accent" maxFontSizeMultiplier={1.4}>
        {formatMonth(date, 'short').toUpperCase()}
      </AppText>
      <AppText variant="figure" color="accent" maxFontSizeMultiplier={1.4}>
        {formatDayOfMonth(date)}
      </AppText>
    </View>
  );
}

/** Opens Event Detail. */
export function EventRow({ listing, showsProperty }: EventRowProps) {
  const navigation = useNavigation();
  const { event, property, start } = listing;
  return (
    <ListRow
      title={event.title}
      subtitle={joinDetails(
        formatEventStart(listing),
        showsProperty && shortenPropertyName(property.name),
      )}
      leading={<DateTile date={start.date} />}
      badge={event.isSpotlight && <SpotlightBadge />}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tile: {
      minWidth: 48,
      minHeight: 50,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.xs,
      borderRadius: RADII.field,
      backgroundColor: colors.accentTint,
    },
  }),
);
