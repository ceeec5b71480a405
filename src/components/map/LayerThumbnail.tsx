import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import type { MapLayer } from '../../domain/settings';

const CONTOUR_RADII = [7, 16, 26, 37, 49, 62, 76, 91];
const CANOPY_CIRCLES = [
  { cx: 18, cy: 16, r: 26, fill: '#3C5A30' },
  { cx: 52, cy: 62, r: 24, fill: '#1F3A22' },
  { cx: 10, cy: 70, r: 18, fill: '#4B6637' },
  { cx: 62, cy: 8, r: 17, fill: '#34522C' },
];

const DRAWINGS = {
  satellite: (
    <>
      <Rect width={110} height={84} fill="#2B4727" />
      {CANOPY_CIRCLES.map(circle => (
        <Circle key={circle.cx} {...circle} />
      ))}
      <Path d="M110 0H92C80 22 96 38 82 56S78 76 74 84H110Z" fill="#1D3F55" />
    </>
  ),
  street: (
    <>
      <Rect width={110} height={84} fill="#ECEDEA" />
      <Path d="M72 0H110V62Z" fill="#D3E9CC" />
      <Path d="M22 -4L76 88M-4 62L46 36" stroke="#FFFFFF" strokeWidth={8} />
      <Path d="M64 -4L116 82" stroke="#F7D57F" strokeWidth={8} />
    </>
  ),
  topo: (
    <>
      <Rect width={110} height={84} fill="#E3EBD3" />
      {CONTOUR_RADII.map(radius => (
        <Ellipse
          key={radius}
          cx={78 - radius / 6}
          cy={26}
          rx={radius}
          ry={radius * 0.82}
          fill="none"
          stroke="#A9A580"
        />
      ))}
    </>
  ),
};

/** A drawing, because a real tile would be missing offline. */
export function LayerThumbnail({ layer }: { layer: MapLayer }) {
  return (
    <Svg
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
      viewBox="0 0 110 84"
      preserveAspectRatio="xMidYMid slice"
    >
      {DRAWINGS[layer]}
    </Svg>
  );
}
