import { Button, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useQueryClient } from '@tanstack/react-query';
import { Link, useLocation, useNavigate } from 'react-router';

import { api, fetchClient, hasStatus, type Schemas } from '../api/client';
import { LOGIN_QUERY } from '../api/queryClient';
import { ErrorAlert } from '../components/ErrorAlert';
import { QueryContent } from '../components/QueryContent';
import { useSubmit } from '../forms/useSubmit';
import { AuthLayout } from './AuthLayout';
import { NewPasswordInput } from './NewPasswordInput';

interface FormProps {
  token: string;
  owner: Schemas['PasswordLinkOwner'];
}

function SetPasswordForm({ token, owner }: FormProps) {
  const queryClient = useQueryClient();
  const navigate = useNavigate();
  const form = useForm({ initialValues: { password: '' } });
  const { mutation, formProps } = useSubmit(form, {
    send: ({ password }) =>
      fetchClient.POST('/admin/auth/password-reset/confirm', {
        body: { token, password },
      }),
    onSuccess: ({ data }) => {
      queryClient.setQueryData(LOGIN_QUERY.queryKey, data);
      navigate('/', { replace: true });
    },
  });
  return (
    <form {...formProps}>
      <Stack>
        <NewPasswordInput
          email={owner.email}
          {...form.getInputProps('password')}
        />
        <ErrorAlert error={mutation.error} />
        <Button type="submit" loading={mutation.isPending}>
          Save and sign in
        </Button>
      </Stack>
    </form>
  );
}

/** Where invitation and reset links lead. The token is the URL's fragment. */
export function SetPasswordPage() {
  const token = useLocation().hash.slice(1);
  const query = api.useQuery(
    'post',
    '/admin/auth/password-reset/check',
    { body: { token } },
    // Using the link invalidates it, so a refetch could only fail.
    { staleTime: 'static', gcTime: 0 },
  );
  if (hasStatus(query.error, 410)) {
    return (
      <AuthLayout
        title="This link no longer works"
        description="It has expired or was already used."
      >
        <Button component={Link} to="/forgot-password">
          Get a new link
        </Button>
      </AuthLayout>
    );
  }
  const owner = query.data;
  return (
    <AuthLayout
      title={
        owner && !owner.hasPassword
          ? `Welcome, ${owner.name}`
          : 'Choose a password'
      }
      description={owner && `Choose the password for ${owner.email}.`}
    >
      <QueryContent query={query}>
        {data => <SetPasswordForm token={token} owner={data} />}
      </QueryContent>
    </AuthLayout>
  );
}
