import { Screen } from '../components/common/Screen';

export function EventsScreen() {
  return <Screen />;
}
