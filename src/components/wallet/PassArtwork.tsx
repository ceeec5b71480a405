import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Pass } from '../../domain/passes';
import { pickIllustration } from '../../styles/illustrations';
import { Artwork } from '../common/Artwork';

export interface PassArtworkProps {
  pass: Pass;
  isExpired: boolean;
  style: StyleProp<ViewStyle>;
}

/** The scene that tells one pass from another. It fades to grey on expiry. */
export function PassArtwork({
  pass,
  isExpired,
  style,
  children,
}: PropsWithChildren<PassArtworkProps>) {
  return (
    <Artwork fallback={pickIllustration(pass.number)} style={style}>
      {isExpired && <View style={[StyleSheet.absoluteFill, styles.fade]} />}
      {children}
    </Artwork>
  );
}

const styles = StyleSheet.create({
  // Where blend modes are missing (Android 9 and older) it is a plain tint.
  fade: {
    backgroundColor: 'rgba(92, 92, 92, 0.85)',
    mixBlendMode: 'saturation',
  },
});
