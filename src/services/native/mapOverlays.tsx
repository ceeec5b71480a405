import { memo, useMemo, useState } from 'react';
import { Image, Platform } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import { MARKER_IMAGES } from '../../assets/markers';
import type { LatLng } from '../../domain/distance';
import type { MapLine } from '../../domain/map/lines';
import type { MarkerIcon } from '../../domain/map/markers';
import {
  CASING_COLOR,
  CASING_EXTRA_WIDTH,
  getAccuracyColors,
  getMarkerZIndex,
  isDotted,
  LINE_STYLES,
} from '../../styles/mapSymbols';
import type { MapViewProps, VisitorDot } from '../mapView';
import { convertToNativePoint } from './mapGeometry';

interface LineProps extends MapLine, Pick<MapViewProps, 'onLinePress'> {
  dashScale: number;
}

const CasedLine = memo(function CasedLineContent({
  dashScale,
  onLinePress,
  ...line
}: LineProps) {
  const style = LINE_STYLES[line.kind];
  const coordinates = useMemo(
    () =>
      line.coordinates.map(([longitude, latitude]) => ({
        latitude,
        longitude,
      })),
    [line.coordinates],
  );
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={CASING_COLOR}
        strokeWidth={style.width + CASING_EXTRA_WIDTH}
        zIndex={style.zIndex - 1}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={style.color}
        strokeWidth={style.width}
        zIndex={style.zIndex}
        lineDashPattern={style.pattern?.map(length => length * dashScale)}
        // Android draws every dash of a line with round caps as a dot.
        lineCap={style.pattern && !isDotted(style) ? 'butt' : 'round'}
        tappable
        onPress={event => {
          // On Android the event would bubble to the map as a plain tap.
          event.stopPropagation();
          onLinePress(line);
        }}
      />
    </>
  );
});

interface BitmapMarkerProps extends LatLng {
  icon: MarkerIcon;
  label: string;
  onPress(): void;
}

function BitmapMarker({ icon, label, onPress, ...point }: BitmapMarkerProps) {
  const [isLoaded, setIsLoaded] = useState(false);
  const { source, size, anchorY } = MARKER_IMAGES[icon];
  const markerProps = {
    coordinate: convertToNativePoint(point),
    anchor: { x: 0.5, y: anchorY },
    zIndex: getMarkerZIndex(icon),
    accessibilityLabel: label,
    onPress,
  };
  if (Platform.OS === 'android') {
    return <Marker {...markerProps} image={source} tracksViewChanges={false} />;
  }
  // On iOS the `image` and `icon` props load through `RCTBridge.currentBridge`,
  // which is nil in this React Native. A child is tracked only until it loads.
  return (
    <Marker {...markerProps} tracksViewChanges={!isLoaded}>
      <Image
        source={source}
        style={{ width: size, height: size }}
        onLoadEnd={() => requestAnimationFrame(() => setIsLoaded(true))}
      />
    </Marker>
  );
}

type OverlayProps = Pick<
  MapViewProps,
  'lines' | 'markers' | 'onLinePress' | 'onMarkerPress'
>;

/**
 * A key includes the look, because the native views cannot drop a dash pattern,
 * and Android reads a marker's `zIndex` only once.
 */
export const Overlays = memo(function OverlaysContent({
  lines,
  markers,
  dashScale,
  onLinePress,
  onMarkerPress,
}: OverlayProps & { dashScale: number }) {
  return (
    <>
      {lines.map(line => (
        <CasedLine
          key={`${line.id}/${line.kind}`}
          {...line}
          dashScale={dashScale}
          onLinePress={onLinePress}
        />
      ))}
      {markers.map(marker => (
        <BitmapMarker
          key={`${marker.id}/${marker.icon}`}
          lat={marker.lat}
          lng={marker.lng}
          icon={marker.icon}
          label={marker.label}
          onPress={() => onMarkerPress(marker)}
        />
      ))}
    </>
  );
});

/** The SDK's own dot would start a second location client, and cannot turn grey. */
export function VisitorOverlay({
  visitor: { lat, lng, accuracyM, isStale },
  onPress,
}: { visitor: VisitorDot } & Pick<MapViewProps, 'onPress'>) {
  const { fill, stroke } = getAccuracyColors(isStale);
  const icon = isStale ? 'visitor-stale' : 'visitor';
  return (
    <>
      <Circle
        center={convertToNativePoint({ lat, lng })}
        radius={accuracyM}
        fillColor={fill}
        strokeColor={stroke}
        strokeWidth={1}
      />
      {/* Every Android marker takes taps, so this one passes them on. */}
      <BitmapMarker
        key={icon}
        lat={lat}
        lng={lng}
        icon={icon}
        label="Your location"
        onPress={() => onPress({ lat, lng })}
      />
    </>
  );
}
