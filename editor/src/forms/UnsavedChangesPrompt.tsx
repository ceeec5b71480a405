import { Text } from '@mantine/core';
import {
  useBeforeUnload,
  useBlocker,
  type NavigateOptions,
} from 'react-router';

import { ConfirmModal } from '../components/ConfirmModal';

/** Pass to `navigate` after a save or deletion, before the form has re-rendered as clean. */
export const WITHOUT_PROMPT: NavigateOptions = { state: { skipsPrompt: true } };

/** Asks before a link, Back, a reload or closing the tab drops unsaved input. */
export function UnsavedChangesPrompt({ isDirty }: { isDirty: boolean }) {
  const blocker = useBlocker(({ nextLocation, historyAction }) => {
    // A history entry keeps its state, so Back must not read it.
    const skipsPrompt =
      historyAction !== 'POP' && nextLocation.state?.skipsPrompt;
    return isDirty && !skipsPrompt;
  });
  useBeforeUnload(event => {
    if (isDirty) {
      event.preventDefault();
    }
  });
  return (
    blocker.state === 'blocked' && (
      <ConfirmModal
        title="Leave without saving?"
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onCancel={blocker.reset}
        onConfirm={blocker.proceed}
      >
        <Text>Your changes haven’t been saved.</Text>
      </ConfirmModal>
    )
  );
}
