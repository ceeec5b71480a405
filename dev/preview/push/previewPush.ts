import { createFakePush, type FakePush } from '../../fakes/fakePush';
import type { SimulatedDevice } from '../../fakes/simulatedDevice';

export function createPreviewPush(device: SimulatedDevice): FakePush {
  return createFakePush(device);
}
