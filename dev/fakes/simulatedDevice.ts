import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../src/services';
import type {
  DevicePosition,
  LocationPrecision,
} from '../../src/services/location';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/permissions';
import type { Unsubscribe } from '../../src/services/types';

/** What a test, or the preview's panel, can change about the phone. */
export interface DeviceConditions {
  isConnected: boolean;
  isForeground: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The visitor's answer to a system permission prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Null simulates having no fix. */
  position: Omit<DevicePosition, 'timestampMs'> | null;
  isLocationSwitchedOff: boolean;
}

/** What the app has done to the phone. */
export interface DeviceEffects {
  isBrightnessMaximized: boolean;
  /** One entry per running position watch. */
  locationWatches: LocationPrecision[];
  promptedPermissions: PermissionName[];
  settingsOpenCount: number;
}

export type SimulatedDevice = StoreApi<DeviceConditions & DeviceEffects>;

const DEFAULT_CONDITIONS: DeviceConditions = {
  isConnected: true,
  isForeground: true,
  permissions: {
    location: 'undetermined',
    camera: 'undetermined',
    notifications: 'undetermined',
  },
  promptAnswer: 'granted',
  position: null,
  isLocationSwitchedOff: false,
};

export type ConditionOverrides = Partial<
  Omit<DeviceConditions, 'permissions'>
> & {
  permissions?: Partial<DeviceConditions['permissions']>;
};

export function createSimulatedDevice(
  overrides: ConditionOverrides = {},
): SimulatedDevice {
  return createStore(() => ({
    ...DEFAULT_CONDITIONS,
    ...overrides,
    permissions: {
      ...DEFAULT_CONDITIONS.permissions,
      ...overrides.permissions,
    },
    isBrightnessMaximized: false as boolean,
    locationWatches: [] as LocationPrecision[],
    promptedPermissions: [] as PermissionName[],
    settingsOpenCount: 0,
  }));
}

/** Calls `listener` with the current value, then after each change. */
export function watchCondition<Name extends keyof DeviceConditions>(
  device: SimulatedDevice,
  name: Name,
  listener: (value: DeviceConditions[Name]) => void,
): Unsubscribe {
  listener(device.getState()[name]);
  return device.subscribe((state, previous) => {
    if (state[name] !== previous[name]) {
      listener(state[name]);
    }
  });
}

/** As on a phone, only an undetermined permission shows a prompt. */
export async function answerPrompt(
  device: SimulatedDevice,
  name: PermissionName,
): Promise<boolean> {
  const { permissions, promptAnswer, promptedPermissions } = device.getState();
  if (permissions[name] === 'undetermined') {
    device.setState({
      permissions: { ...permissions, [name]: promptAnswer },
      promptedPermissions: [...promptedPermissions, name],
    });
  }
  return device.getState().permissions[name] === 'granted';
}

export function createDeviceServices(
  device: SimulatedDevice,
  clock: Services['clock'],
): Pick<Services, 'system' | 'permissions' | 'location' | 'brightness'> {
  return {
    system: {
      watchForeground: listener =>
        watchCondition(device, 'isForeground', listener),
      hideSplashScreen() {},
      setAppearance() {},
    },
    permissions: {
      checkPermission: async name => device.getState().permissions[name],
      requestPermission: name => answerPrompt(device, name),
      async openSettings() {
        device.setState(state => ({
          settingsOpenCount: state.settingsOpenCount + 1,
        }));
      },
    },
    location: {
      watchPosition(precision, onPosition, onUnavailable) {
        function reportPosition() {
          const { position, isLocationSwitchedOff } = device.getState();
          if (isLocationSwitchedOff) {
            onUnavailable();
          } else if (position) {
            onPosition({ ...position, timestampMs: clock.getNow().getTime() });
          }
        }
        device.setState(state => ({
          locationWatches: [...state.locationWatches, precision],
        }));
        const subscriptions = [
          watchCondition(device, 'position', reportPosition),
          watchCondition(device, 'isLocationSwitchedOff', reportPosition),
        ];
        return () => {
          subscriptions.forEach(unsubscribe => unsubscribe());
          const locationWatches = [...device.getState().locationWatches];
          locationWatches.splice(locationWatches.indexOf(precision), 1);
          device.setState({ locationWatches });
        };
      },
    },
    brightness: {
      maximizeBrightness: () =>
        device.setState({ isBrightnessMaximized: true }),
      restoreBrightness: () =>
        device.setState({ isBrightnessMaximized: false }),
    },
  };
}
