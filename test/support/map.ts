import { screen } from '@testing-library/react-native';
import { FakeMapView } from '../../dev/fakes/FakeMapView';
import { launchApp, simulateChange } from './app';
import {
  createMapFeature,
  createMappedProperty,
  createRegion,
  createSegment,
  createTrail,
} from './factories';

/** Due north along longitude -74: 0.02° is 2,223.9 m, and 0.04° is 4,447.8 m. */
const GORGE_TRAIL = createTrail({
  accessible: true,
  segments: [
    createSegment({
      id: 'lower',
      name: 'Trailhead to Falls',
      coordinates: [
        [-74, 42],
        [-74, 42.02],
      ],
      lengthM: null,
    }),
    createSegment({
      id: 'upper',
      name: 'Falls to Summit',
      coordinates: [
        [-74, 42.02],
        [-74, 42.06],
      ],
      lengthM: null,
    }),
  ],
});

export const CONTENT = {
  regions: [createRegion()],
  properties: [createMappedProperty()],
  trails: [GORGE_TRAIL],
  mapFeatures: [
    createMapFeature({ description: 'Fills by noon.', accessible: false }),
  ],
};

export const PARK_PATH = 'map?propertyId=heron-lake';
export const TRAIL_PATH = `${PARK_PATH}&trailId=gorge-trail`;

export function locateAt(lat, lng = -74, accuracyM = 10) {
  return {
    permissions: { location: 'granted' },
    position: { lat, lng, accuracyM },
  };
}

export function launchMap({ content, ...options } = {}) {
  return launchApp({
    path: PARK_PATH,
    content: { ...CONTENT, ...content },
    ...options,
  });
}

export function getMapProps() {
  return screen.UNSAFE_getByType(FakeMapView).props;
}

export function findMarker(label) {
  return getMapProps().markers.find(marker => marker.label === label);
}

export function getLineKinds() {
  return getMapProps().lines.map(line => line.kind);
}

export function pressMarker(label) {
  return simulateChange(() => getMapProps().onMarkerPress(findMarker(label)));
}

export function pressMap(lat, lng) {
  return simulateChange(() => getMapProps().onPress({ lat, lng }));
}

export function panTo(lat, lng, zoom) {
  return simulateChange(() => {
    getMapProps().onGesture();
    getMapProps().onCameraIdle({ center: { lat, lng }, zoom });
  });
}

export function walkTo(phone, lat, lng = -74) {
  return simulateChange(() =>
    phone.device.setState({ position: { lat, lng, accuracyM: 10 } }),
  );
}
