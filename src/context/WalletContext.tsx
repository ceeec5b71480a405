import type { PropsWithChildren } from 'react';

export function WalletProvider({ children }: PropsWithChildren) {
  return children;
}
