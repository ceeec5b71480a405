import { Screen } from '../components/common/Screen';

export function FavoritesScreen() {
  return <Screen />;
}
