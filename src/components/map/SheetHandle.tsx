import { useBottomSheet } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../styles/tokens';

export const SHEET_HANDLE_HEIGHT = 20;

/** The grip of a `MapSheet`. A tap does what a drag does, and a drag cancels the tap. */
export function SheetHandle({
  isExpandable,
  isExpanded,
}: {
  isExpandable: boolean;
  isExpanded: boolean;
}) {
  const styles = useStyles();
  const { expand, collapse } = useBottomSheet();
  const grip = <View style={styles.grip} />;
  return isExpandable ? (
    <Pressable
      role="button"
      aria-label={isExpanded ? 'Show less' : 'Show more'}
      aria-expanded={isExpanded}
      hitSlop={(MIN_TOUCH_SIZE - SHEET_HANDLE_HEIGHT) / 2}
      onPress={() => (isExpanded ? collapse() : expand())}
      style={styles.handle}
    >
      {grip}
    </Pressable>
  ) : (
    <View style={styles.handle}>{grip}</View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    handle: {
      height: SHEET_HANDLE_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
    },
    grip: {
      width: 38,
      height: 4,
      borderRadius: RADII.round,
      backgroundColor: colors.border,
    },
  }),
);
