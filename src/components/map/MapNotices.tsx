import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../context/AppContext';
import { formatPositionAge } from '../../domain/map/mapText';
import { useMapState } from '../../hooks/map/mapStore';
import { useVisitor } from '../../hooks/map/useVisitor';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useIsConnected, useNow } from '../../hooks/useDevice';
import { useLastSync } from '../../hooks/useLastSync';
import { Banner } from '../common/Banner';

export function LocationNotice() {
  const { status, enableLocation, openSettings } = useLocationAccess();
  const visitor = useVisitor();
  const now = useNow();
  const isAwaited = useMapState(
    ({ cameraTarget }) =>
      cameraTarget.kind === 'visitor' && cameraTarget.zoom !== null,
  );

  if (status === 'off' || status === 'unasked') {
    return (
      <Banner
        isFloating
        icon={LocateOff}
        iconColor="warning"
        message="Turn on location to see yourself on the map"
        action={
          status === 'off'
            ? { label: 'Settings', onPress: openSettings }
            : { label: 'Turn on', onPress: enableLocation }
        }
      />
    );
  }
  if (visitor?.isStale) {
    return (
      <Banner
        isFloating
        icon={LocateOff}
        iconColor="warning"
        message={formatPositionAge(visitor.timestampMs, now)}
      />
    );
  }
  return !visitor && isAwaited ? (
    <Banner isFloating icon={Locate} message="Finding your location…" />
  ) : null;
}

/** The map SDK reports no tile errors, so this follows the connection. */
function StaleContentBanner({ timeText }: { timeText: string }) {
  const isConnected = useIsConnected();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) {
    return null;
  }
  const cause = isConnected
    ? 'Parts of the map may be gray.'
    : 'Offline: unseen map areas are gray.';
  return (
    <Banner
      isFloating
      icon={CloudOff}
      message={`${cause} Showing info from ${timeText}`}
      action={{
        label: 'OK',
        accessibilityLabel: 'Dismiss offline notice',
        onPress: () => setIsDismissed(true),
      }}
    />
  );
}

/** Dismissible, because no signal is normal on a trail. It returns next time. */
export function OfflineNotice() {
  const { timeText, isStale } = useLastSync();
  return isStale && timeText ? (
    <StaleContentBanner timeText={timeText} />
  ) : null;
}

/** Shown while a map that should be drawn is not stored yet. */
export function DownloadNotice() {
  const { store, syncMaps } = useStores().maps;
  const isDownloading = useStore(store, state => state.isDownloading);
  return isDownloading ? (
    <Banner
      isFloating
      icon={CloudDownload}
      message="Downloading the trail map…"
    />
  ) : (
    <Banner
      isFloating
      icon={CloudDownload}
      iconColor="warning"
      message="This trail map isn't downloaded yet."
      action={{ label: 'Retry', onPress: syncMaps }}
    />
  );
}
