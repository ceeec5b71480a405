import type { components } from '../../src/api/schema';

export type Schemas = components['schemas'];

/** The response of `GET /content` with every collection present. */
export type SampleContent = Required<Schemas['Content']>;

export type { Coordinate } from '../../src/domain/distance';

/** `[east, north]` in meters from a property's entrance. */
export type Offset = [number, number];
