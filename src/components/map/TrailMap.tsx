import { StyleSheet, View } from 'react-native';
import { useMapActions } from '../../hooks/map/mapStore';
import { useMapContent } from '../../hooks/map/useMapContent';
import { useCloseOnBack, useMapParams } from '../../hooks/map/useMapNavigation';
import { useLocationUpdates } from '../../hooks/useLocation';
import type { TabScreenProps } from '../../navigation/routes';
import { ActiveSheet } from './ActiveSheet';
import { MapCanvas } from './MapCanvas';
import { MapHeader } from './MapHeader';

export function TrailMap(screenProps: TabScreenProps<'Map'>) {
  const { reportLayout } = useMapActions();
  const content = useMapContent();
  useLocationUpdates('fine');
  useMapParams(screenProps);
  useCloseOnBack();
  return (
    <View
      style={styles.container}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A hidden tab can report an empty layout.
        if (height > 0) {
          reportLayout({ size: { width, height } });
        }
      }}
    >
      <MapCanvas content={content} />
      <MapHeader isMapMissing={content.missingIds.length > 0} />
      <ActiveSheet content={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
