import type { Offset } from './types';

export type TrailRole = 'main' | 'nature' | 'outer' | 'spur' | 'climb' | 'link';

/**
 * A planar graph of trails. Each letter is a waypoint: A is the entrance, P a picnic
 * area, S a landmark, V and W are viewpoints, and the others are junctions.
 */
export interface Layout {
  /** In kilometers, before distortion. */
  waypoints: Record<string, Offset>;
  /** The waypoints that each trail visits. Every trail starts on `main`. */
  routes: Partial<Record<TrailRole, string>>;
}

// prettier-ignore
export const LAYOUTS = {
  stackedLoops: {
    waypoints: { A: [0, 0], B: [-0.5, 0.5], S: [-0.35, 1.1], V: [0.35, 1.2], P: [0.55, 0.5], C: [-0.2, 1.9], D: [0.9, 1.9], E: [1.3, 1], W: [-1.3, 1.2], F: [0.35, -0.4], G: [-0.25, -0.5], H: [0.1, 0.75] },
    routes: { main: 'ABSVPA', nature: 'AFGA', outer: 'SCDEP', climb: 'BW', link: 'BHP' },
  },
  valley: {
    waypoints: { A: [0, 0], B: [0.05, 0.55], S: [-0.1, 1.1], C: [0.1, 1.6], V: [0, 2.2], D: [-0.65, 0.6], E: [-0.7, 1.6], P: [0.6, 0.8], F: [0.7, 1.3], W: [0.9, 2.5], G: [0.45, -0.2], H: [0.05, -0.55] },
    routes: { main: 'ABSCV', outer: 'ADEV', link: 'BPFC', climb: 'VW', nature: 'AGHA' },
  },
  cloverleaf: {
    waypoints: { A: [0, 0], B: [0, 0.5], S: [0.55, 0.9], V: [0.3, 1.55], P: [-0.25, 1.1], C: [-0.9, 1.4], D: [-1.35, 0.7], E: [-0.7, 0.2], W: [0.7, 2.3], F: [1.3, 0.8], G: [0.5, 0.05], H: [0.3, -0.4] },
    routes: { main: 'ABSVPB', outer: 'PCDEA', climb: 'VW', spur: 'SF', nature: 'AGHA' },
  },
  corridor: {
    waypoints: { A: [0, 0], B: [0.3, 1.6], P: [0.1, 3], S: [0.9, 4.6], V: [1, 6.4], C: [1.9, 8], W: [-0.7, 3.5] },
    routes: { main: 'ABPSVC', spur: 'PW' },
  },
  shortLoop: {
    waypoints: { A: [0, 0], P: [-0.22, 0.2], S: [-0.1, 0.5], V: [0.25, 0.35] },
    routes: { main: 'APSVA' },
  },
} satisfies Record<string, Layout>;
