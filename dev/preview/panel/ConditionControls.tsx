import { useEffect, useState } from 'react';
import type { PermissionName } from '../../../src/services/permissions';
import { createSimulatedDevice } from '../../fakes/simulatedDevice';
import {
  readConditions,
  updateConditions,
  watchConditions,
} from '../conditions';
import { Select } from './Select';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  location: 'Location',
  camera: 'Camera',
  notifications: 'Notifications',
};

const DEFAULT_POSITION = { lat: 42.65, lng: -75.2, accuracyM: 10 };

const POSITION_FIELDS = [
  { name: 'lat', label: 'Latitude', step: 0.0005 },
  { name: 'lng', label: 'Longitude', step: 0.0005 },
  { name: 'accuracyM', label: 'Accuracy (m)', step: 10 },
] as const;

function readAllConditions() {
  return createSimulatedDevice(readConditions()).getState();
}

export function ConditionControls() {
  const [{ isConnected, permissions, promptAnswer, position }, setConditions] =
    useState(readAllConditions);

  useEffect(() => {
    const stopWatching = watchConditions(() =>
      setConditions(readAllConditions()),
    );
    if (readConditions().position === undefined) {
      updateConditions({ position: DEFAULT_POSITION });
    }
    return stopWatching;
  }, []);

  return (
    <>
      <label>
        Offline
        <input
          type="checkbox"
          checked={!isConnected}
          onChange={() => updateConditions({ isConnected: !isConnected })}
        />
      </label>

      <h2>Permissions</h2>
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <Select
          key={name}
          label={label}
          value={permissions[name as PermissionName]}
          options={['undetermined', 'granted', 'denied']}
          onChange={status =>
            updateConditions({
              permissions: { ...permissions, [name]: status },
            })
          }
        />
      ))}
      <Select
        label="Answer to a prompt"
        value={promptAnswer}
        options={['granted', 'denied']}
        onChange={answer => updateConditions({ promptAnswer: answer })}
      />

      <h2>Position</h2>
      <label>
        GPS fix
        <input
          type="checkbox"
          checked={position !== null}
          onChange={() =>
            updateConditions({ position: position ? null : DEFAULT_POSITION })
          }
        />
      </label>
      {position &&
        POSITION_FIELDS.map(({ name, label, step }) => (
          <label key={name}>
            {label}
            <input
              type="number"
              step={step}
              defaultValue={position[name]}
              onChange={({ target }) =>
                updateConditions({
                  position: { ...position, [name]: Number(target.value) },
                })
              }
            />
          </label>
        ))}
    </>
  );
}
