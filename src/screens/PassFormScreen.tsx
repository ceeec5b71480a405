import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Button } from '../components/common/Button';
import { Screen, screenStyles } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { PassFields } from '../components/wallet/PassFields';
import { ScanControl } from '../components/wallet/ScanControl';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { usePass } from '../hooks/usePasses';
import { usePassForm } from '../hooks/usePassForm';
import type { StackScreenProps } from '../navigation/routes';
import { SPACING } from '../styles/tokens';

export function PassFormScreen({ route }: StackScreenProps<'PassForm'>) {
  const bottomPadding = useBottomPadding();
  // Read once, so the form does not change while it closes after a deletion.
  const [editedPass] = useState(usePass(route.params?.passId));
  const { form, submitForm, deleteAndLeave } = usePassForm(editedPass);
  return (
    <Screen>
      <ScreenHeader title={editedPass ? 'Edit pass' : 'Add pass'} />
      {/* An edge-to-edge Android window does not shrink for the keyboard. On
          iOS the scroll view adjusts its own insets. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        style={styles.body}
      >
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            screenStyles.content,
            styles.fields,
            bottomPadding,
          ]}
        >
          <ScanControl form={form} />
          <PassFields form={form} />
          <View style={styles.actions}>
            <Button
              label="Save pass"
              isDisabled={form.formState.isSubmitting}
              onPress={submitForm}
            />
            {editedPass && (
              <Button
                label="Delete pass"
                icon={Trash}
                variant="danger"
                onPress={() => deleteAndLeave(editedPass)}
              />
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  fields: { gap: SPACING.lg },
  actions: { marginTop: 'auto', gap: SPACING.md, paddingTop: SPACING.sm },
});
