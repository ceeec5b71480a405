import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeApi } from '../../dev/fake-api/server';
import { writeSampleFiles } from '../../dev/sample/files';
import { SCENE_TIME } from './scene';

export interface SceneApi {
  url: string;
  stop(): void;
}

/** Serves the sample as of `SCENE_TIME`, so a scene looks the same on any day. */
export async function startSceneApi(): Promise<SceneApi> {
  const directory = mkdtempSync(path.join(tmpdir(), 'tamarack-scenes-'));
  await writeSampleFiles(directory, SCENE_TIME);
  const server = createFakeApi(directory).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      rmSync(directory, { recursive: true });
    },
  };
}
