import { Screen } from '../components/common/Screen';

export function EventDetailScreen() {
  return <Screen />;
}
