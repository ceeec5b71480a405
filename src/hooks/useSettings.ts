import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useFeedback, useStores } from '../context/AppContext';
import type { Settings } from '../domain/settings';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useStore(useStores().settings.store, state => state.value[name]);
}

/** Returns a function that stores the changes, and reports a failed write. */
export function useUpdateSettings(): (
  changes: Partial<Settings>,
) => Promise<void> {
  const { settings } = useStores();
  const { showToast } = useFeedback();
  return useCallback(
    changes =>
      settings
        .updateValue(current => ({ ...current, ...changes }))
        .catch(() =>
          showToast({ message: "Couldn't save that setting. Try again." }),
        ),
    [settings, showToast],
  );
}
