import type { Page } from '@playwright/test';
import type { ConditionOverrides } from '../../dev/fakes/simulatedDevice';
import type { SampleContent } from '../../dev/sample/types';

/** Wednesday 2027-06-09, 10 AM in New York. The sample is dated from it. */
export const SCENE_TIME = new Date('2027-06-09T14:00:00.000Z');

/** One screen in one state, for the screenshots and the accessibility check. */
export interface Scene {
  /** Starts with the screen's name, such as "explore-empty". */
  name: string;
  /** A deep link without its scheme, such as "places/hemlock-gorge-state-park". */
  path: string;
  conditions?: ConditionOverrides;
  /** `hang` shows the loading state, and `fail` the error state. */
  api?: 'hang' | 'fail';
  /** Syncs once, then restarts the app with no connection. */
  isOffline?: boolean;
  textScale?: number;
  /** Version 1 storage records to start with, by key. */
  records?: Record<string, unknown>;
  /** localStorage entries to start with. The keychain's begin with "keychain/". */
  localStorage?: Record<string, string>;
  /** Replaces collections of the catalog. */
  editContent?(content: SampleContent): Partial<SampleContent>;
  /** Drives the app to the state, and waits until it shows. */
  run(page: Page): Promise<unknown>;
}
