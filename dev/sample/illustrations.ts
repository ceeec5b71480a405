const SCENE_DESCRIPTIONS = {
  beach: 'A striped lighthouse across the water from a sandy beach',
  campground: 'An orange tent and a campfire below forested mountains',
  fort: 'A stone fort flying a flag above the water',
  golf: 'A putting green and a bunker between two trees',
  lake: 'A paddler on a calm lake with a wooded island',
  mansion: 'A columned house at the end of a hedge-lined drive',
  marina: 'Sailboats beyond a wooden dock',
  ridge: 'A hiker on a ledge above forested ridges',
  trail: 'A path winding past a signpost into evergreen forest',
  waterfall: 'A waterfall dropping between cliffs into a pool',
};

const PALETTE_DESCRIPTIONS = {
  day: 'under a blue sky',
  golden: 'in golden evening light',
  dusk: 'at dusk',
};

export type Scene = keyof typeof SCENE_DESCRIPTIONS;
export type Palette = keyof typeof PALETTE_DESCRIPTIONS;

/** The URLs are also the paths of the files that `writeSampleFiles` renders. */
export function getImageUrls(scene: Scene, palette: Palette) {
  return {
    imageUrl: `/images/${scene}-${palette}.jpg`,
    thumbnailUrl: `/images/${scene}-${palette}-thumbnail.jpg`,
  };
}

export function getImageAlt(scene: Scene, palette: Palette): string {
  return `${SCENE_DESCRIPTIONS[scene]}, ${PALETTE_DESCRIPTIONS[palette]}`;
}
