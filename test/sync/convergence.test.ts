import fc from 'fast-check';
import { createFakePhone } from '../../dev/fakes/fakePhone';
import {
  createAlert,
  createMappedProperty,
  createTrail,
} from '../support/factories';
import { flushPromises, restartOffline, startStores } from '../support/stores';

const IDS = ['a', 'b', 'c', 'd'];
const propertyId = fc.constantFrom(...IDS);

const step = fc.oneof(
  fc.record({
    kind: fc.constantFrom('edit', 'delete', 'alert'),
    id: propertyId,
  }),
  fc.record({
    kind: fc.constant('server_fault'),
    fault: fc.constantFrom(null, 'unreachable', 'hang', 'html', 'status_500'),
  }),
  fc.record({
    kind: fc.constantFrom('write_fault', 'read_fault', 'offline'),
    isOn: fc.boolean(),
  }),
  fc.record({ kind: fc.constantFrom('restart', 'refresh', 'wait') }),
);

/** Returns the collections that the edit changes, cascades included. */
function applyEdit(
  { properties, trails, alerts },
  { kind, id },
  index: number,
) {
  const isOther = record => (record.propertyId ?? record.id) !== id;
  const name = `Edit ${index}`;
  switch (kind) {
    case 'edit':
      return {
        properties: [
          ...properties.filter(isOther),
          createMappedProperty({
            id,
            name,
            mapUpdatedAt: new Date(index).toISOString(),
          }),
        ],
        trails: [
          ...trails.filter(isOther),
          createTrail({ id, propertyId: id, name }),
        ],
      };
    case 'delete':
      return {
        properties: properties.filter(isOther),
        trails: trails.filter(isOther),
        alerts: alerts.filter(isOther),
      };
    case 'alert':
      return { alerts: [...alerts, createAlert({ id: name, propertyId: id })] };
  }
}

async function runSteps(phone, steps) {
  let app = await startStores(phone);
  for (const [index, action] of steps.entries()) {
    switch (action.kind) {
      case 'server_fault':
        phone.server.fault = action.fault;
        break;
      case 'write_fault':
        phone.storage.isWriteFailing = action.isOn;
        break;
      case 'read_fault':
        phone.storage.isReadFailing = action.isOn;
        break;
      case 'offline':
        phone.device.setState({ isConnected: !action.isOn });
        break;
      case 'restart':
        await flushPromises();
        app.stopApp();
        // An ended process runs none of its timers.
        jest.clearAllTimers();
        app = await startStores(phone);
        break;
      case 'refresh':
        app.catalog.refreshCatalog();
        break;
      case 'wait':
        await jest.advanceTimersByTimeAsync(15_000);
        break;
      default:
        phone.server.publish(applyEdit(phone.server.content, action, index));
    }
    // A varying number of microtasks lets the next step land inside a sync.
    for (let tick = 0; tick < (index * 37) % 120; tick += 1) {
      await Promise.resolve();
    }
  }
  return app;
}

test("after any edits and faults, one good sync stores the server's content", async () => {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 30, size: 'max' }),
    async steps => {
      const phone = createFakePhone();
      const app = await runSteps(phone, steps);
      phone.server.fault = null;
      Object.assign(phone.storage, {
        isReadFailing: false,
        isWriteFailing: false,
      });
      phone.device.setState({ isConnected: true });

      app.catalog.refreshCatalog();
      await jest.advanceTimersByTimeAsync(15_000);

      const restarted = await restartOffline(phone, app);
      const storedMaps = await Promise.all(IDS.map(restarted.maps.readMap));
      restarted.stopApp();
      const { properties, alerts, trails } = phone.server.content;
      expect({
        ...restarted.getCatalog(),
        trails: storedMaps.flatMap(map => map?.trails ?? []),
      }).toMatchObject({
        properties,
        alerts,
        trails: IDS.flatMap(id =>
          trails.filter(trail => trail.propertyId === id),
        ),
      });
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 200 });
});
