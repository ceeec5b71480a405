import { Screen } from '../components/common/Screen';

export function MapScreen() {
  return <Screen />;
}
