import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { RADII } from '../../styles/tokens';
import { Icon } from './Icon';

/** An icon on a tinted square, at the start of a row. */
export function IconTile({ icon }: { icon: LucideIcon }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon icon={icon} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tile: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.field,
      backgroundColor: colors.accentTint,
    },
  }),
);
