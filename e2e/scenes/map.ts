import type { Scene } from './scene';

export const MAP_SCENES: Scene[] = [];
