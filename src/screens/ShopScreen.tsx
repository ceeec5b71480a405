import { Screen } from '../components/common/Screen';

export function ShopScreen() {
  return <Screen />;
}
