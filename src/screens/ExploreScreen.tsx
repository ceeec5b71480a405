import { Screen } from '../components/common/Screen';

export function ExploreScreen() {
  return <Screen />;
}
