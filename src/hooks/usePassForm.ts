import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../context/AppContext';
import { createPassId, type Pass } from '../domain/passes';
import {
  createPassSchema,
  getFormValues,
  type PassDetails,
  type PassFormValues,
} from '../domain/passForm';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useOpenTab } from './useOpenTab';
import { usePassActions, usePasses } from './usePasses';

export type PassForm = UseFormReturn<PassFormValues, unknown, PassDetails>;

export interface PassFormState {
  form: PassForm;
  /** Validates and stores the form, then leaves it. A failure keeps it open. */
  submitForm(): Promise<void>;
  deleteAndLeave(pass: Pass): Promise<void>;
}

/** Without `editedPass` the form adds a pass. */
export function usePassForm(editedPass: Pass | undefined): PassFormState {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { clock } = useServices();
  const { savePass, deletePass } = usePassActions();
  // One id per form, so a repeated submit cannot store two passes.
  const [id] = useState(() => editedPass?.id ?? createPassId());
  const otherPasses = usePasses().filter(pass => pass.id !== id);
  const form = useForm({
    defaultValues: getFormValues(editedPass),
    resolver: zodResolver(createPassSchema(otherPasses)),
  });
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);

  async function saveAndLeave(details: PassDetails) {
    // The keyboard would cover the toast of a failed save.
    Keyboard.dismiss();
    const createdAt = editedPass?.createdAt ?? clock.getNow().toISOString();
    const isSaved = await savePass({ ...details, id, createdAt });
    if (isSaved && navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return {
    form,
    submitForm: form.handleSubmit(saveAndLeave),
    async deleteAndLeave(pass) {
      Keyboard.dismiss();
      if (await deletePass(pass)) {
        allowLeaving();
        openTab({ screen: 'Wallet' });
      }
    },
  };
}
