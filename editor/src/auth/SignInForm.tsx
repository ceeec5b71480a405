import { Anchor, Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useQueryClient } from '@tanstack/react-query';
import { Link } from 'react-router';

import { fetchClient } from '../api/client';
import { LOGIN_QUERY } from '../api/queryClient';
import { ErrorAlert } from '../components/ErrorAlert';
import { useSubmit } from '../forms/useSubmit';

export function SignInForm({ knownEmail }: { knownEmail?: string }) {
  const queryClient = useQueryClient();
  const form = useForm({
    initialValues: { email: knownEmail ?? '', password: '' },
  });
  const { mutation, formProps } = useSubmit(form, {
    send: body => fetchClient.POST('/admin/auth/login', { body }),
    onSuccess: ({ data }) =>
      queryClient.setQueryData(LOGIN_QUERY.queryKey, data),
  });
  return (
    <form {...formProps}>
      <Stack>
        <TextInput
          label="Email"
          type="email"
          autoComplete="username"
          {...form.getInputProps('email')}
        />
        <PasswordInput
          label="Password"
          autoComplete="current-password"
          data-autofocus
          {...form.getInputProps('password')}
        />
        <ErrorAlert error={mutation.error} />
        <Button type="submit" loading={mutation.isPending}>
          Sign in
        </Button>
        {/* A new tab leaves the unsaved form behind the dialog in place. */}
        <Anchor
          component={Link}
          to="/forgot-password"
          target={knownEmail ? '_blank' : undefined}
          size="sm"
          ta="center"
          py="sm"
        >
          Forgot your password?
        </Anchor>
      </Stack>
    </form>
  );
}
