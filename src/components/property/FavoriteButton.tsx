import Heart from 'lucide-react-native/icons/heart';
import type { Property } from '../../domain/content';
import { useFavoriteActions, useIsFavorite } from '../../hooks/useFavorites';
import { IconButton, type IconButtonProps } from '../common/IconButton';

export interface FavoriteButtonProps extends Pick<IconButtonProps, 'variant'> {
  property: Property;
}

export function FavoriteButton({
  property: { id, name },
  variant,
}: FavoriteButtonProps) {
  const isFavorite = useIsFavorite(id);
  const { toggleFavorite } = useFavoriteActions();
  const idleColor = variant === 'plain' ? 'textMuted' : 'text';
  return (
    <IconButton
      icon={Heart}
      label={
        isFavorite
          ? `Remove ${name} from favorites`
          : `Add ${name} to favorites`
      }
      variant={variant}
      color={isFavorite ? 'accent' : idleColor}
      isFilled={isFavorite}
      onPress={() => toggleFavorite(id)}
    />
  );
}
