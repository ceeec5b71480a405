import type { Scene } from './scene';

export const WALLET_SCENES: Scene[] = [];
