import type { ConditionOverrides } from '../fakes/simulatedDevice';

/** The panel and the phone are two documents that share this localStorage key. */
export const CONDITIONS_KEY = 'previewConditions';

export function readConditions(): ConditionOverrides {
  return JSON.parse(localStorage.getItem(CONDITIONS_KEY) ?? '{}');
}

/** Stores `changes`, and notifies both this document and the other one. */
export function updateConditions(changes: ConditionOverrides): void {
  localStorage.setItem(
    CONDITIONS_KEY,
    JSON.stringify({ ...readConditions(), ...changes }),
  );
  window.dispatchEvent(new StorageEvent('storage', { key: CONDITIONS_KEY }));
}

export function watchConditions(listener: () => void): () => void {
  const handleStorage = (event: StorageEvent) => {
    if (event.key === CONDITIONS_KEY) {
      listener();
    }
  };
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
