import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * A form that closes its screen once `saveValues(values)` resolves, and asks before it loses
 * changes. `values` are as typed: `saveValues` cleans them. `runAndClose(action)` closes
 * the screen after any other async `action`. `leaveScreen(result)` replaces going back.
 */
export function useSaveForm({
  schema,
  defaultValues,
  saveValues,
  confirmSave = () => true,
  leaveScreen,
}) {
  const navigation = useNavigation();
  const form = useForm({ resolver: yupResolver(schema, undefined, { raw: true }), defaultValues });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const { mutate, error, isPending } = useMutation({ mutationFn: (action) => action() });

  function closeScreen(result) {
    allowLeaving();
    if (leaveScreen) leaveScreen(result);
    else navigation.goBack();
  }

  // A callback of the call does not run after the screen has closed, unlike one of the mutation.
  const runAndClose = (action) => mutate(action, { onSuccess: closeScreen });

  return {
    ...form,
    error,
    isSaving: isPending,
    runAndClose,
    submitForm: form.handleSubmit(async (values) => {
      if (await confirmSave(values)) runAndClose(() => saveValues(values));
    }),
  };
}
