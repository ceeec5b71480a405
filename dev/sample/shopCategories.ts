import { getImageUrls, type Palette, type Scene } from './illustrations';
import { createSlug } from './lookup';
import type { Schemas } from './types';

const CATEGORIES: [string, Scene, Palette][] = [
  ['Apparel', 'ridge', 'golden'],
  ['Hats and packs', 'trail', 'day'],
  ['Posters and prints', 'waterfall', 'dusk'],
  ['Camp kitchen', 'campground', 'day'],
  ['Maps and books', 'lake', 'golden'],
  ['Gift cards', 'beach', 'day'],
];

export const SHOP_CATEGORIES: Schemas['ShopCategory'][] = CATEGORIES.map(
  ([name, scene, palette]) => ({
    id: createSlug(name),
    name,
    ...getImageUrls(scene, palette),
    url: `https://shop.example.org/${createSlug(name)}`,
  }),
);
