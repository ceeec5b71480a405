import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { RADII } from '../../styles/tokens';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card with a divider between its children. */
export function CardList({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a virtualized list, drawn as its part of a `CardList`. */
export function CardListItem({
  index,
  itemCount,
  children,
}: PropsWithChildren<{ index: number; itemCount: number }>) {
  const styles = useStyles();
  return (
    <Card
      style={[
        index > 0 && styles.joinedAbove,
        index < itemCount - 1 && styles.joinedBelow,
      ]}
    >
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    divider: { height: 1, backgroundColor: colors.border },
    joinedAbove: {
      borderTopWidth: 0,
      borderTopLeftRadius: 0,
      borderTopRightRadius: 0,
    },
    joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  }),
);
