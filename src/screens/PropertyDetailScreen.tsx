import { Screen } from '../components/common/Screen';

export function PropertyDetailScreen() {
  return <Screen />;
}
