import type { LucideIcon } from 'lucide-react-native';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Info from 'lucide-react-native/icons/info';
import Sailboat from 'lucide-react-native/icons/sailboat';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Star from 'lucide-react-native/icons/star';
import Tent from 'lucide-react-native/icons/tent';
import Toilet from 'lucide-react-native/icons/toilet';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet, View } from 'react-native';
import type { MapFeatureKind, PropertyType } from '../../domain/content';
import { FEATURE_COLORS, PROPERTY_COLORS } from '../../styles/mapSymbols';
import { RADII } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { PROPERTY_TYPE_ICONS } from '../property/propertyIcons';

const FEATURE_ICONS: Record<MapFeatureKind, LucideIcon> = {
  parking: SquareParking,
  restroom: Toilet,
  picnic: Utensils,
  beach: Umbrella,
  launch: Sailboat,
  viewpoint: Binoculars,
  visitor_center: Info,
  campsite_loop: Tent,
  other: Star,
};

const SYMBOL_SIZE = 32;

/** A marker's icon and color, for a row or the legend. */
export function MapSymbol({
  icon,
  color,
}: {
  icon: LucideIcon;
  color: string;
}) {
  return (
    <View style={[styles.disc, { backgroundColor: color }]}>
      <Icon icon={icon} size={17} color="onImage" />
    </View>
  );
}

export function FeatureSymbol({ kind }: { kind: MapFeatureKind }) {
  return <MapSymbol icon={FEATURE_ICONS[kind]} color={FEATURE_COLORS[kind]} />;
}

export function PropertySymbol({ type }: { type: PropertyType }) {
  return (
    <MapSymbol icon={PROPERTY_TYPE_ICONS[type]} color={PROPERTY_COLORS[type]} />
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
