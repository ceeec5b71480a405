import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useFeedback } from '../context/AppContext';

/**
 * Asks before any navigation removes a form that has unsaved changes. Returns a
 * function that turns the question off, for leaving after a save.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isLeavingAllowed = useRef(false);

  function confirmDiscard() {
    Keyboard.dismiss();
    return requestConfirmation({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
