import { Screen } from '../components/common/Screen';

export function PassFormScreen() {
  return <Screen />;
}
