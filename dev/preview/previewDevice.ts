import { shallow } from 'zustand/shallow';
import {
  createSimulatedDevice,
  type SimulatedDevice,
} from '../fakes/simulatedDevice';
import {
  readConditions,
  updateConditions,
  watchConditions,
} from './conditions';

const POSITION_INTERVAL_MS = 5000;

/** Returns a simulated phone that follows the panel, and reports prompts to it. */
export function createPreviewDevice(): SimulatedDevice {
  const device = createSimulatedDevice(readConditions());

  watchConditions(() => {
    const previous = device.getState().permissions;
    const conditions = readConditions();
    const permissions = { ...previous, ...conditions.permissions };
    if (shallow(permissions, previous)) {
      device.setState({ ...conditions, permissions: previous });
    } else {
      // On a phone, a permission changes while the app is in the background.
      device.setState({ ...conditions, permissions, isForeground: false });
      device.setState({ isForeground: true });
    }
  });

  device.subscribe((state, previous) => {
    if (state.promptedPermissions !== previous.promptedPermissions) {
      updateConditions({ permissions: state.permissions });
    }
  });

  // GPS keeps reporting while the phone is stationary.
  setInterval(
    () =>
      device.setState(({ position }) => ({
        position: position && { ...position },
      })),
    POSITION_INTERVAL_MS,
  );
  return device;
}
