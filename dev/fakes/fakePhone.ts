import type { Services } from '../../src/services';
import { FakeBarcodeScanner } from './FakeBarcodeScanner';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeLinks } from './fakeLinks';
import { FakeMapView } from './FakeMapView';
import { createFakePush } from './fakePush';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';
import { createFakeServer, type ServerContent } from './fakeServer';
import { createFakeSecureStorage, createFakeStorage } from './fakeStorage';
import {
  createDeviceServices,
  createSimulatedDevice,
  type ConditionOverrides,
} from './simulatedDevice';
import { createSimulatedNetwork } from './simulatedNetwork';

export interface FakePhoneOptions extends ConditionOverrides {
  content?: Partial<ServerContent>;
  /** An ISO instant. The default is Wednesday 2027-06-09, 10 AM in New York. */
  now?: string;
  timeZone?: string;
}

/** Every service in memory, with the handles that a test needs to drive them. */
export function createFakePhone({
  content,
  now = '2027-06-09T14:00:00.000Z',
  timeZone = 'America/New_York',
  ...conditions
}: FakePhoneOptions = {}) {
  const device = createSimulatedDevice(conditions);
  const server = createFakeServer(content);
  const clock = {
    now: new Date(now),
    getNow: (): Date => clock.now,
    getTimeZone: () => timeZone,
  };
  const fakes = {
    clock,
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    push: createFakePush(device),
    links: createFakeLinks(),
  };
  const services: Services = {
    ...fakes,
    ...createDeviceServices(device, clock),
    config: { apiBaseUrl: 'https://api.example.org', appVersion: '1.0.0' },
    network: createSimulatedNetwork(device, server),
    BarcodeScanner: FakeBarcodeScanner,
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
    SafeAreaProvider: FakeSafeAreaProvider,
  };
  return { ...fakes, device, server, services };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
