import { BROWSE_SCENES } from './browse';
import { LIST_SCENES } from './lists';
import { MAP_SCENES } from './map';
import { WALLET_SCENES } from './wallet';

export const SCENES = [
  ...BROWSE_SCENES,
  ...LIST_SCENES,
  ...MAP_SCENES,
  ...WALLET_SCENES,
];
