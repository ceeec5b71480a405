import { useState, type PropsWithChildren } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageRequireSource,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../../context/AppContext';
import { useIsConnected } from '../../hooks/useDevice';
import { SPACING } from '../../styles/tokens';

export interface ArtworkProps {
  /** A server-relative or absolute image URL. */
  url?: string | null;
  /** A smaller copy that may already be cached, shown under the image. */
  previewUrl?: string | null;
  /** Shown while the image is missing, loading or unreachable. */
  fallback: ImageRequireSource;
  /** Without it the image is decorative. */
  alt?: string | null;
  style: StyleProp<ViewStyle>;
}

function RemoteImage({ url, alt }: { url: string; alt?: string | null }) {
  const { apiBaseUrl } = useServices().config;
  const isConnected = useIsConnected();
  const [hasFailed, setHasFailed] = useState(false);
  const uri = url.startsWith('/') ? apiBaseUrl + url : url;
  return (
    <Image
      // A new key loads a failed image again when the connection changes.
      key={hasFailed ? String(isConnected) : 'first-attempt'}
      // Image URLs are content hashes, so a cached copy is never outdated.
      source={{ uri, cache: 'force-cache' }}
      aria-label={alt ?? undefined}
      aria-hidden={!alt}
      accessible={Boolean(alt)}
      onError={() => setHasFailed(true)}
      style={styles.image}
    />
  );
}

/** An image that covers its frame, with `children` drawn over it. */
export function Artwork({
  url,
  previewUrl,
  fallback,
  alt,
  style,
  children,
}: PropsWithChildren<ArtworkProps>) {
  return (
    <View style={[styles.frame, style]}>
      <Image
        aria-hidden
        source={fallback}
        resizeMethod="resize"
        style={styles.image}
      />
      {previewUrl ? <RemoteImage url={previewUrl} /> : null}
      {url ? <RemoteImage url={url} alt={alt} /> : null}
      {children}
    </View>
  );
}

/** Text at the bottom of an `Artwork`, readable even over a white photo. */
export function ArtworkCaption({ children }: PropsWithChildren) {
  return <View style={styles.caption}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
  caption: {
    marginTop: 'auto',
    gap: 2,
    padding: 14,
    paddingTop: SPACING.xxl,
    backgroundImage:
      'linear-gradient(to bottom, rgba(8, 22, 26, 0) 0px, rgba(8, 22, 26, 0.6) 36px, rgba(8, 22, 26, 0.78) 100%)',
  },
});
