import type { UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { ApiError } from '../api/client';

const INVALID_FIELD_SELECTOR = '[aria-invalid="true"], [data-invalid-group]';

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
  const [failureCount, setFailureCount] = useState(0);
  const countFailure = () => setFailureCount(count => count + 1);
  const mutation = useMutation({
    mutationFn: send,
    onSuccess,
    onError: error => {
      form.setErrors(error instanceof ApiError ? error.fieldErrors : {});
      countFailure();
      return onError?.(error);
    },
  });

  useEffect(() => {
    formRef.current
      ?.querySelector<HTMLElement>(INVALID_FIELD_SELECTOR)
      ?.focus();
  }, [failureCount]);

  const onSubmit = form.onSubmit(values => {
    if (!mutation.isPending) {
      mutation.mutate(values);
    }
  }, countFailure);

  return { mutation, formProps: { ref: formRef, onSubmit, noValidate: true } };
}
