import { Screen } from '../components/common/Screen';

export function AlertsScreen() {
  return <Screen />;
}
