import { useStore } from 'zustand';
import { useFeedback } from '../context/AppContext';
import { useWallet } from '../context/WalletContext';
import { getPassTitle, upsertPass, type Pass } from '../domain/passes';

/** Each function reports its own failure, and resolves to whether it stored. */
export interface PassActions {
  savePass(pass: Pass): Promise<boolean>;
  /** Asks for confirmation first. */
  deletePass(pass: Pass): Promise<boolean>;
}

export function usePasses(): Pass[] {
  return useStore(useWallet().store, state => state.value);
}

export function usePass(passId: string | undefined): Pass | undefined {
  return usePasses().find(({ id }) => id === passId);
}

export function usePassActions(): PassActions {
  const wallet = useWallet();
  const { showToast, requestConfirmation } = useFeedback();

  async function storeChange(
    change: (passes: Pass[]) => Pass[],
    failureMessage: string,
  ) {
    try {
      await wallet.updateValue(change);
      return true;
    } catch {
      showToast({ message: failureMessage });
      return false;
    }
  }

  return {
    savePass: pass =>
      storeChange(
        passes => upsertPass(passes, pass),
        "Couldn't save this pass. Try again.",
      ),
    async deletePass(pass) {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this pass?',
        message: `${getPassTitle(pass)} (${pass.number}) will be removed from this phone. Your card still works.`,
        confirmLabel: 'Delete',
        cancelLabel: 'Keep pass',
        isDestructive: true,
      });
      return (
        isConfirmed &&
        storeChange(
          passes => passes.filter(({ id }) => id !== pass.id),
          "Couldn't delete this pass. Try again.",
        )
      );
    },
  };
}
