import { Screen } from '../components/common/Screen';

export function HomeScreen() {
  return <Screen />;
}
