import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';

/** The background of a screen, with its content clear of the status bar. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  /** For the `contentContainerStyle` of a screen's scroll view or list. */
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  /** Overrides `content` for a list of `CardListItem` rows. */
  joinedRows: { gap: 0 },
});

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  }),
);
