import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Property } from '../../domain/content';
import { suggestProperties } from '../../domain/map/suggestions';
import {
  getSheetHeight,
  useMapActions,
  useMapState,
} from '../../hooks/map/mapStore';
import { useCollection } from '../../hooks/useCatalog';
import { useListPosition } from '../../hooks/useLocation';
import { useSetting } from '../../hooks/useSettings';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { SearchField } from '../common/SearchField';
import { MapControls } from './MapControls';
import { DownloadNotice, LocationNotice, OfflineNotice } from './MapNotices';
import { SearchResults } from './SearchResults';

/** The results end above the keyboard. */
const RESULTS_HEIGHT_FRACTION = 0.42;

/** With less above a sheet, notices would cover what the sheet describes. */
const MIN_HEIGHT_FOR_NOTICES = 280;

/** The layer that hides the status bar's icons in each theme. */
const LOW_CONTRAST_LAYERS = { light: 'satellite', dark: 'topo' };

/** The search field, notices and controls that float over the map. */
export function MapHeader({ isMapMissing }: { isMapMissing: boolean }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { setQuery, showProperty, reportLayout } = useMapActions();
  const query = useMapState(state => state.query);
  const isSearching = useMapState(state => state.isSearching);
  const mapHeight = useMapState(state => state.size.height);
  const isCrowded = useMapState(
    state => state.size.height - getSheetHeight(state) < MIN_HEIGHT_FOR_NOTICES,
  );
  const properties = useCollection('properties');
  const position = useListPosition();
  const { colorScheme } = useTheme();
  const hasScrim = useSetting('mapLayer') === LOW_CONTRAST_LAYERS[colorScheme];
  const results = isSearching
    ? suggestProperties(properties, query, position)
    : [];

  function chooseProperty(property: Property) {
    Keyboard.dismiss();
    showProperty(property, { hasCard: true });
  }

  return (
    <View style={styles.header}>
      {hasScrim && <View style={[styles.scrim, { height: top }]} />}
      <View
        style={[styles.column, { paddingTop: top + SPACING.sm }]}
        onLayout={({ nativeEvent }) => {
          if (!isSearching && nativeEvent.layout.height > 0) {
            reportLayout({ headerHeight: nativeEvent.layout.height });
          }
        }}
      >
        <SearchField
          isFloating
          label="Find a place"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => results[0] && chooseProperty(results[0])}
        />
        {isSearching ? (
          <SearchResults
            results={results}
            maxHeight={mapHeight * RESULTS_HEIGHT_FRACTION}
            onChoose={chooseProperty}
          />
        ) : null}
        <View
          style={[styles.notices, (isSearching || isCrowded) && styles.hidden]}
        >
          <LocationNotice />
          <OfflineNotice />
          {isMapMissing && <DownloadNotice />}
        </View>
      </View>
      {!isSearching && (
        <View style={[styles.controls, { paddingTop: top + SPACING.sm + 1 }]}>
          <MapControls />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      pointerEvents: 'box-none',
    },
    scrim: {
      position: 'absolute',
      left: 0,
      right: 0,
      opacity: 0.75,
      backgroundColor: colors.background,
    },
    column: { flex: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
    notices: { gap: SPACING.sm },
    // Not unmounted, so that a dismissed notice stays dismissed.
    hidden: { display: 'none' },
    controls: { pointerEvents: 'box-none' },
  }),
);
