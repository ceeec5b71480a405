import { StyleSheet, View } from 'react-native';
import { MAP_LAYER_LABELS, type MapLayer } from '../../domain/settings';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { LayerThumbnail } from './LayerThumbnail';
import { Legend } from './Legend';
import { MapSheet } from './MapSheet';

const LAYERS = Object.keys(MAP_LAYER_LABELS) as MapLayer[];

export function LayerSheet() {
  const styles = useStyles();
  const currentLayer = useSetting('mapLayer');
  const updateSettings = useUpdateSettings();
  return (
    <MapSheet title="Map layer">
      <View role="radiogroup" aria-label="Map layer" style={styles.options}>
        {LAYERS.map(layer => {
          const isChecked = layer === currentLayer;
          return (
            <Touchable
              key={layer}
              role="radio"
              aria-label={MAP_LAYER_LABELS[layer]}
              aria-checked={isChecked}
              onPress={() => updateSettings({ mapLayer: layer })}
              style={styles.option}
            >
              <View
                aria-hidden
                style={[styles.thumbnail, isChecked && styles.checked]}
              >
                <LayerThumbnail layer={layer} />
              </View>
              <AppText
                variant={isChecked ? 'captionStrong' : 'caption'}
                color={isChecked ? 'accent' : 'text'}
              >
                {MAP_LAYER_LABELS[layer]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <Legend />
    </MapSheet>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    // Equal thirds, until a large text size makes a label wider than that.
    option: {
      flexGrow: 1,
      minWidth: '30%',
      alignItems: 'center',
      gap: SPACING.xs,
    },
    thumbnail: {
      alignSelf: 'stretch',
      height: 84,
      overflow: 'hidden',
      borderRadius: RADII.field,
      borderWidth: 1,
      borderColor: colors.border,
    },
    checked: { borderWidth: 3, borderColor: colors.accent },
  }),
);
