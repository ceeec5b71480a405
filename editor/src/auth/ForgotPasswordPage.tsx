import { Alert, Anchor, Button, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { MailCheck } from 'lucide-react';
import { Link } from 'react-router';

import { fetchClient } from '../api/client';
import { ErrorAlert } from '../components/ErrorAlert';
import { useSubmit } from '../forms/useSubmit';
import { AuthLayout } from './AuthLayout';

export function ForgotPasswordPage() {
  const form = useForm({ initialValues: { email: '' } });
  const { mutation, formProps } = useSubmit(form, {
    send: body => fetchClient.POST('/admin/auth/password-reset', { body }),
  });
  return (
    <AuthLayout
      title="Reset your password"
      description="We’ll email you a link to choose a new one."
    >
      <form {...formProps}>
        <Stack>
          <TextInput
            label="Email"
            type="email"
            autoComplete="username"
            {...form.getInputProps('email')}
          />
          <ErrorAlert error={mutation.error} />
          {mutation.isSuccess && (
            <Alert icon={<MailCheck />} title="Check your inbox">
              If {mutation.variables.email} has an account, a link is on its
              way. It works once, for one hour.
            </Alert>
          )}
          <Button type="submit" loading={mutation.isPending}>
            Send the link
          </Button>
          <Anchor component={Link} to="/" size="sm" ta="center" py="sm">
            Back to sign in
          </Anchor>
        </Stack>
      </form>
    </AuthLayout>
  );
}
