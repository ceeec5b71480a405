import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bike from 'lucide-react-native/icons/bike';
import Blocks from 'lucide-react-native/icons/blocks';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Dog from 'lucide-react-native/icons/dog';
import Fish from 'lucide-react-native/icons/fish';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import Sailboat from 'lucide-react-native/icons/sailboat';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Tent from 'lucide-react-native/icons/tent';
import Toilet from 'lucide-react-native/icons/toilet';
import Trees from 'lucide-react-native/icons/trees';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import type { Amenity, AmenityIcon, PropertyType } from '../../domain/content';

export const PROPERTY_TYPE_ICONS: Record<PropertyType, LucideIcon> = {
  park: Trees,
  historic_site: Landmark,
  trail: Footprints,
  golf_course: Flag,
  boat_launch: Sailboat,
  campground: Tent,
};

const AMENITY_ICONS: Record<AmenityIcon, LucideIcon> = {
  accessible: Accessibility,
  camping: Tent,
  cabins: House,
  picnic: Utensils,
  restrooms: Toilet,
  showers: ShowerHead,
  pets: Dog,
  swimming: WavesLadder,
  beach: Umbrella,
  fishing: Fish,
  boating: Sailboat,
  hiking: Footprints,
  biking: Bike,
  playground: Blocks,
  golf: Flag,
  nature_center: Leaf,
  museum: Landmark,
  food: Coffee,
  winter: Snowflake,
  horseback: ChessKnight,
  parking: SquareParking,
  other: CircleCheck,
};

/** A newer server can name an icon that this version lacks. */
export function getAmenityIcon({ icon }: Amenity): LucideIcon {
  return AMENITY_ICONS[Object.hasOwn(AMENITY_ICONS, icon) ? icon : 'other'];
}
