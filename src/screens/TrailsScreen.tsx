import { Screen } from '../components/common/Screen';

export function TrailsScreen() {
  return <Screen />;
}
