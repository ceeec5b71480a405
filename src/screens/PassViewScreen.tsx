import { Screen } from '../components/common/Screen';

export function PassViewScreen() {
  return <Screen />;
}
