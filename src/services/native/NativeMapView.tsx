import { Fragment, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/camera';
import type { MapViewProps } from '../mapView';
import {
  convertFromNativePoint,
  convertRegionToCamera,
  convertToNativeCamera,
  getDashScale,
} from './mapGeometry';
import { Overlays, VisitorOverlay } from './mapOverlays';
import { getMapStyle, MAP_TYPES } from './mapStyle';

const ANIMATION_DURATION_MS = 400;
/** Android cancels a camera animation when it applies a new padding. */
const CAMERA_DELAY_MS = 50;

interface PressEvent {
  nativeEvent: { action?: string; coordinate: LatLng };
}

export function NativeMapView({
  layer,
  colorScheme,
  padding,
  initialCamera,
  camera,
  isAnimated,
  visitor,
  onGesture,
  onCameraIdle,
  onPress,
  ...overlayProps
}: MapViewProps) {
  const map = useRef<MapView>(null);
  // The map spans the window.
  const { width } = useWindowDimensions();
  // Android recreates the map whenever the tab is shown again. It then drops
  // camera commands, and restores each line with the props that it first had.
  const [readyCount, setReadyCount] = useState(0);
  // iOS moves the camera whenever the `initialCamera` prop changes.
  const [firstCamera] = useState(() => convertToNativeCamera(initialCamera));
  const [dashScale, setDashScale] = useState(() => getDashScale(initialCamera));

  useEffect(() => {
    if (readyCount === 0 || !camera) {
      return;
    }
    const timer = setTimeout(() => {
      const nativeCamera = convertToNativeCamera(camera);
      if (isAnimated) {
        map.current?.animateCamera(nativeCamera, {
          duration: ANIMATION_DURATION_MS,
        });
      } else {
        map.current?.setCamera(nativeCamera);
      }
    }, CAMERA_DELAY_MS);
    return () => clearTimeout(timer);
  }, [readyCount, camera, isAnimated, padding.top, padding.bottom]);

  function reportCamera(region: Region) {
    // A map that has no size yet reports an empty region.
    if (region.longitudeDelta > 0) {
      const idleCamera = convertRegionToCamera(region, width);
      setDashScale(getDashScale(idleCamera));
      onCameraIdle(idleCamera);
    }
  }

  function reportPress({ nativeEvent: { action, coordinate } }: PressEvent) {
    // A tap on an overlay also reaches the map, as "marker-press" and the like.
    if (!action?.endsWith('-press')) {
      onPress(convertFromNativePoint(coordinate));
    }
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      mapType={MAP_TYPES[layer]}
      customMapStyle={getMapStyle(layer, colorScheme)}
      // Android reads this only once, so `customMapStyle` makes the dark look.
      userInterfaceStyle="light"
      mapPadding={{ ...padding, left: 0, right: 0 }}
      paddingAdjustmentBehavior="never"
      initialCamera={firstCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReadyCount(count => count + 1)}
      onRegionChangeStart={(_, { isGesture }) => isGesture && onGesture()}
      onRegionChangeComplete={reportCamera}
      onPress={reportPress}
      // A label of Google's takes the tap from a trail beside it.
      onPoiClick={event =>
        onPress(convertFromNativePoint(event.nativeEvent.coordinate))
      }
    >
      <Fragment key={readyCount}>
        <Overlays {...overlayProps} dashScale={dashScale} />
        {visitor && <VisitorOverlay visitor={visitor} onPress={onPress} />}
      </Fragment>
    </MapView>
  );
}
