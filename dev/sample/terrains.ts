import { LAYOUTS, type Layout } from './layouts';
import type { Schemas } from './types';

export type TrailDetails = Pick<
  Schemas['Trail'],
  'name' | 'difficulty' | 'surface' | 'accessible'
>;

/** The kind, name and description of a map feature. */
export type Landmark = [Schemas['MapFeatureKind'], string, string];

/** The shapes and names of one kind of trail network. */
export interface Terrain {
  layouts: Layout[];
  /** Scales the amplitude of the bends: 1 is a footpath. */
  sinuosity: number;
  mainTrail: TrailDetails;
  /** The features at the waypoints S, V and W. */
  landmarks: { S: Landmark; V: Landmark; W?: Landmark };
}

const { stackedLoops, valley, cloverleaf, corridor, shortLoop } = LAYOUTS;

// prettier-ignore
export const TERRAINS = {
  gorge: {
    layouts: [valley], sinuosity: 1,
    mainTrail: { name: 'Gorge Trail', difficulty: 'moderate', surface: 'Dirt, stone steps', accessible: false },
    landmarks: {
      S: ['other', 'Stone Bridge', 'A hand-laid arch over the narrowest part of the creek.'],
      V: ['viewpoint', 'Upper Falls', 'A railed platform level with the lip of the falls. Expect spray.'],
      W: ['viewpoint', 'Rim Overlook', 'Looks down the full length of the gorge.'],
    },
  },
  mountain: {
    layouts: [stackedLoops, cloverleaf, valley], sinuosity: 1.15,
    mainTrail: { name: 'Ledges Trail', difficulty: 'moderate', surface: 'Dirt, bare rock', accessible: false },
    landmarks: {
      S: ['other', 'Stone Shelter', 'Three walls and a roof, for waiting out bad weather.'],
      V: ['viewpoint', 'Sunset Ledge', 'Open rock that faces west. There is no railing.'],
      W: ['viewpoint', 'Summit', 'The highest point in the park, with a view in every direction.'],
    },
  },
  forest: {
    layouts: [stackedLoops, cloverleaf], sinuosity: 0.9,
    mainTrail: { name: 'Big Trees Trail', difficulty: 'easy', surface: 'Packed dirt', accessible: null },
    landmarks: {
      S: ['other', 'Wildlife Blind', 'A screened bench at the edge of a clearing. Please keep voices low.'],
      V: ['viewpoint', 'Meadow View', 'A good place to watch for deer and hawks.'],
      W: ['viewpoint', 'Lookout Tower', 'Sixty steps lead to a deck above the treetops.'],
    },
  },
  lakeside: {
    layouts: [stackedLoops, cloverleaf], sinuosity: 0.9,
    mainTrail: { name: 'Lakeshore Trail', difficulty: 'easy', surface: 'Gravel', accessible: true },
    landmarks: {
      S: ['beach', 'Swimming Beach', 'A roped area with a sandy bottom. Lifeguards are on duty in summer.'],
      V: ['launch', 'Canoe Launch', 'A low dock for canoes, kayaks and paddleboards.'],
      W: ['viewpoint', 'Bluff Overlook', 'The whole lake is in view from the bench at the top.'],
    },
  },
  shore: {
    layouts: [shortLoop], sinuosity: 0.7,
    mainTrail: { name: 'Dune Walk', difficulty: 'easy', surface: 'Boardwalk', accessible: true },
    landmarks: {
      S: ['beach', 'Main Beach', 'The guarded swimming area, with rinse showers at the top of the ramp.'],
      V: ['viewpoint', 'Shorebird Deck', 'A raised deck with a mounted spotting scope.'],
    },
  },
  campground: {
    layouts: [shortLoop], sinuosity: 1,
    mainTrail: { name: "Campers' Loop", difficulty: 'easy', surface: 'Wood chips', accessible: null },
    landmarks: {
      S: ['other', 'Campfire Circle', 'Log benches for evening ranger talks.'],
      V: ['campsite_loop', 'Tent Loop', 'Walk-in sites, each with a fire ring and a food locker.'],
    },
  },
  railbed: {
    layouts: [corridor], sinuosity: 0.3,
    mainTrail: { name: 'Main Line', difficulty: 'easy', surface: 'Stone dust', accessible: true },
    landmarks: {
      S: ['other', 'Repair Stand', 'A pump and basic bike tools, free to use.'],
      V: ['viewpoint', 'Long Bridge', 'Bays on both sides let you stop clear of passing bikes.'],
      W: ['viewpoint', 'Valley View', 'A bench on a knoll, a short way off the main route.'],
    },
  },
  backcountry: {
    layouts: [corridor], sinuosity: 1.1,
    mainTrail: { name: 'Through Route', difficulty: 'hard', surface: 'Dirt, roots and rock', accessible: false },
    landmarks: {
      S: ['other', 'Lean-to', 'Sleeps six. There is a spring a short way downhill.'],
      V: ['viewpoint', 'High Point', 'The best view on the route, and a good place to turn around.'],
      W: ['viewpoint', 'Hidden Ledge', 'A quiet outcrop that most walkers pass by.'],
    },
  },
} satisfies Record<string, Terrain>;
