import { Screen } from '../components/common/Screen';

export function WalletScreen() {
  return <Screen />;
}
