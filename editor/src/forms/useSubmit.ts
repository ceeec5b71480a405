import type { UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { ApiError } from '../api/client';

interface Options<Values, Result> {
  send: (values: Values) => Promise<Result>;
  onSuccess?: (result: Result, values: Values) => void;
  onError?: (error: Error) => unknown;
}

/**
 * Submits `form`. The server declares each input's rules, so its errors are
 * put on their fields, and focus moves to the first of them.
 */
export function useSubmit<Values, Result>(
  form: UseFormReturnType<Values>,
  { send, onSuccess, onError }: Options<Values, Result>,
) {
  const formRef = useRef<HTMLFormElement>(null);
  const mutation = useMutation({
    mutationFn: send,
    onSuccess,
    onError: error => {
      form.setErrors(error instanceof ApiError ? error.fieldErrors : {});
      return onError?.(error);
    },
  });

  useEffect(() => {
    if (mutation.error) {
      formRef.current
        ?.querySelector<HTMLElement>('[aria-invalid="true"]')
        ?.focus();
    }
  }, [mutation.error]);

  const onSubmit = form.onSubmit(values => {
    if (!mutation.isPending) {
      mutation.mutate(values);
    }
  });

  return { mutation, formProps: { ref: formRef, onSubmit, noValidate: true } };
}
