import { Screen } from '../components/common/Screen';

export function LicensesScreen() {
  return <Screen />;
}
