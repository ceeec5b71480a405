import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Image, PixelRatio, Platform } from 'react-native';
import MapView, {
  Circle,
  Marker,
  mockCommands,
  Polyline,
} from 'react-native-maps';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const commands = { animateCamera: jest.fn(), setCamera: jest.fn() };
  return {
    __esModule: true,
    default: function MockMapView({ ref, children }) {
      useImperativeHandle(ref, () => commands);
      return children;
    },
    Circle: () => null,
    Marker: ({ children }) => children,
    Polyline: jest.fn(() => null),
    PROVIDER_GOOGLE: 'google',
    mockCommands: commands,
  };
});

const CAMERA = { center: { lat: 60, lng: -74 }, zoom: 15 };
const NATIVE_CAMERA = {
  center: { latitude: 60, longitude: -74 },
  zoom: 15,
  heading: 0,
  pitch: 0,
};
const LINE = {
  id: 'gorge/0',
  kind: 'hard',
  coordinates: [
    [-74, 42],
    [-73.99, 42],
  ],
};
const MARKER = {
  id: 'lot',
  lat: 42,
  lng: -74,
  icon: 'feature-parking',
  label: 'Main lot',
};
const VISITOR = { lat: 42, lng: -74, accuracyM: 30, isStale: false };

function renderMap(overrides = {}, platform = 'android') {
  Platform.OS = platform;
  const props = {
    layer: 'street',
    colorScheme: 'light',
    padding: { top: 100, bottom: 0 },
    initialCamera: CAMERA,
    camera: null,
    isAnimated: true,
    lines: [LINE],
    markers: [MARKER],
    visitor: null,
    onGesture: jest.fn(),
    onCameraIdle: jest.fn(),
    onPress: jest.fn(),
    onLinePress: jest.fn(),
    onMarkerPress: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  return props;
}

function getProps(type) {
  return screen.UNSAFE_getAllByType(type).at(-1).props;
}

function finishLoading() {
  act(() => getProps(MapView).onMapReady());
  jest.runOnlyPendingTimers();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test.each(['android', 'ios'])('%s uses the Google provider', platform => {
  renderMap({}, platform);

  expect(getProps(MapView).provider).toBe('google');
});

test.each([
  ['street', 'standard'],
  ['satellite', 'satellite'],
  ['topo', 'terrain'],
])('the %s layer is map type %s', (layer, expected) => {
  renderMap({ layer });

  expect(getProps(MapView).mapType).toBe(expected);
});

test.each([
  ['street', 'dark', true],
  ['street', 'light', false],
  ['topo', 'dark', false],
])('%s in the %s theme is recolored: %s', (layer, colorScheme, expected) => {
  renderMap({ layer, colorScheme });

  const { customMapStyle } = getProps(MapView);
  expect(customMapStyle.some(rule => rule.elementType === 'geometry')).toBe(
    expected,
  );
});

test('the padding reaches the map', () => {
  renderMap({ padding: { top: 100, bottom: 340 } });

  expect(getProps(MapView).mapPadding).toEqual({
    top: 100,
    bottom: 340,
    left: 0,
    right: 0,
  });
});

describe('the camera', () => {
  test('moves only once the map is ready', () => {
    renderMap({ camera: CAMERA });
    jest.runOnlyPendingTimers();
    expect(mockCommands.animateCamera).not.toHaveBeenCalled();

    finishLoading();

    expect(mockCommands.animateCamera).toHaveBeenCalledWith(
      NATIVE_CAMERA,
      expect.anything(),
    );
  });

  test('jumps when motion is reduced', () => {
    renderMap({ camera: CAMERA, isAnimated: false });

    finishLoading();

    expect(mockCommands.setCamera).toHaveBeenCalledWith(NATIVE_CAMERA);
  });

  test('moves again after a new padding, which cancels an animation', () => {
    const props = renderMap({ camera: CAMERA });
    finishLoading();

    screen.rerender(
      <NativeMapView {...props} padding={{ top: 100, bottom: 300 }} />,
    );
    jest.runOnlyPendingTimers();

    expect(mockCommands.animateCamera).toHaveBeenCalledTimes(2);
  });

  test('moves again after Android recreates the map', () => {
    renderMap({ camera: CAMERA });
    finishLoading();

    finishLoading();

    expect(mockCommands.animateCamera).toHaveBeenCalledTimes(2);
  });

  test('is reported with the zoom of the visible region', () => {
    const { onCameraIdle } = renderMap();
    const longitudeDelta =
      (360 * Dimensions.get('window').width) / (256 * 2 ** 12);

    act(() =>
      getProps(MapView).onRegionChangeComplete({
        latitude: 42,
        longitude: -74,
        latitudeDelta: 0.1,
        longitudeDelta,
      }),
    );

    expect(onCameraIdle).toHaveBeenCalledWith({
      center: { lat: expect.closeTo(42), lng: expect.closeTo(-74) },
      zoom: expect.closeTo(12),
    });
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'a move with isGesture %s calls onGesture %i times',
    (isGesture, expectedCount) => {
      const { onGesture } = renderMap();

      getProps(MapView).onRegionChangeStart({}, { isGesture });

      expect(onGesture).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('a line', () => {
  test('has a wider white casing below it', () => {
    renderMap();

    const [casing, line] = screen
      .UNSAFE_getAllByType(Polyline)
      .map(node => node.props);
    expect(casing.strokeColor).toBe('#FFFFFF');
    expect(casing.strokeWidth).toBeGreaterThan(line.strokeWidth);
    expect(casing.zIndex).toBeLessThan(line.zIndex);
  });

  test('takes its coordinates as longitude, then latitude', () => {
    renderMap();

    expect(getProps(Polyline).coordinates[1]).toEqual({
      latitude: 42,
      longitude: -73.99,
    });
  });

  test('has dashes in pixels, with butt caps, on Android', () => {
    renderMap();

    expect(getProps(Polyline)).toMatchObject({
      lineCap: 'butt',
      lineDashPattern: [6 * PixelRatio.get(), 4 * PixelRatio.get()],
    });
  });

  test('has dashes in meters on iOS', () => {
    renderMap({}, 'ios');

    // A point is 2.386 m at latitude 60 and zoom 15.
    expect(getProps(Polyline).lineDashPattern).toEqual([
      expect.closeTo(14.3, 1),
      expect.closeTo(9.5, 1),
    ]);
  });

  test('is tappable', () => {
    const { onLinePress } = renderMap();

    getProps(Polyline).onPress({ stopPropagation() {} });

    expect(getProps(Polyline).tappable).toBe(true);
    expect(onLinePress).toHaveBeenCalledWith(LINE);
  });

  test('is mounted again after Android recreates the map', () => {
    renderMap();
    finishLoading();
    Polyline.mockClear();

    finishLoading();

    expect(Polyline).toHaveBeenCalledTimes(2);
  });

  test('is not rendered again for a new position', () => {
    const props = renderMap({ visitor: VISITOR });
    Polyline.mockClear();

    screen.rerender(
      <NativeMapView {...props} visitor={{ ...VISITOR, lat: 42.001 }} />,
    );

    expect(Polyline).not.toHaveBeenCalled();
  });
});

describe('a marker', () => {
  test('is an untracked bitmap on Android', () => {
    renderMap();

    expect(getProps(Marker).image.testUri).toMatch(/feature-parking\.png$/);
    expect(getProps(Marker).tracksViewChanges).toBe(false);
  });

  test('is an image on iOS, tracked only until it has loaded', () => {
    renderMap({}, 'ios');
    expect(getProps(Marker).tracksViewChanges).toBe(true);

    fireEvent(screen.UNSAFE_getByType(Image), 'loadEnd');
    act(() => jest.runOnlyPendingTimers());

    expect(getProps(Marker).tracksViewChanges).toBe(false);
  });

  test('reports a tap', () => {
    const { onMarkerPress } = renderMap();

    getProps(Marker).onPress();

    expect(onMarkerPress).toHaveBeenCalledWith(MARKER);
  });
});

test.each([
  ['press', 1],
  ['marker-press', 0],
  ['polyline-press', 0],
])('the action "%s" calls onPress %i times', (action, expectedCount) => {
  const { onPress } = renderMap();

  getProps(MapView).onPress({
    nativeEvent: { action, coordinate: { latitude: 42, longitude: -74 } },
  });

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

test('a stale position has the grey dot and its accuracy circle', () => {
  renderMap({ visitor: { ...VISITOR, isStale: true } });

  expect(getProps(Marker).image.testUri).toMatch(/visitor-stale\.png$/);
  expect(getProps(Circle).radius).toBe(30);
});
