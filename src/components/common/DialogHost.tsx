import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useFeedback } from '../../context/AppContext';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ModalOverlay } from './ModalOverlay';

/** Draws the dialog of `requestConfirmation`. */
export function DialogHost() {
  const dialog = useStore(useFeedback().store, state => state.dialog);
  if (!dialog) {
    return null;
  }
  const cancelDialog = () => dialog.onAnswer(false);
  return (
    <ModalOverlay label={dialog.title} position="center" onClose={cancelDialog}>
      <Card style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {dialog.title}
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {dialog.message}
          </AppText>
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'danger' : 'primary'}
            onPress={() => dialog.onAnswer(true)}
          />
          <Button
            label={dialog.cancelLabel}
            variant="neutral"
            onPress={cancelDialog}
          />
        </ScrollView>
      </Card>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '85%',
    marginHorizontal: SPACING.xl,
    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
});
