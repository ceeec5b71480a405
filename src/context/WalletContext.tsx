import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { useStore } from 'zustand';
import type { Pass } from '../domain/passes';
import type { StoredValue } from '../offline/storedValue';
import { createWalletStorage } from '../offline/walletStorage';
import { useServices, useStores } from './AppContext';

const WalletContext = createContext<StoredValue<Pass[]> | null>(null);

export function WalletProvider({ children }: PropsWithChildren) {
  const { secureStorage } = useServices();
  const { records, device } = useStores();
  const [wallet] = useState(() => createWalletStorage(secureStorage, records));
  const isForeground = useStore(device, state => state.isForeground);

  // A locked phone's keychain is unreadable, so each return retries a failure.
  useEffect(() => {
    if (isForeground) {
      wallet.loadValue();
    }
  }, [wallet, isForeground]);

  return <WalletContext value={wallet}>{children}</WalletContext>;
}

export function useWallet(): StoredValue<Pass[]> {
  const wallet = useContext(WalletContext);
  if (!wallet) {
    throw new Error('WalletContext is read outside <WalletProvider>');
  }
  return wallet;
}
