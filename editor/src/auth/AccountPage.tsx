import {
  Button,
  Group,
  PasswordInput,
  SegmentedControl,
  Stack,
  useMantineColorScheme,
} from '@mantine/core';
import { useForm } from '@mantine/form';

import { fetchClient } from '../api/client';
import { ErrorAlert } from '../components/ErrorAlert';
import { notifySuccess } from '../components/notify';
import { Page } from '../components/Page';
import { Section } from '../components/Section';
import { useSubmit } from '../forms/useSubmit';
import { useCurrentUser } from './currentUser';
import { NewPasswordInput } from './NewPasswordInput';

function PasswordForm({ email }: { email: string }) {
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
  });
  const { mutation, formProps } = useSubmit(form, {
    send: body => fetchClient.PUT('/admin/auth/password', { body }),
    onSuccess: () => {
      form.reset();
      notifySuccess('Password changed.');
    },
  });
  return (
    <form {...formProps}>
      <Stack>
        <PasswordInput
          label="Current password"
          autoComplete="current-password"
          {...form.getInputProps('currentPassword')}
        />
        <NewPasswordInput
          email={email}
          {...form.getInputProps('newPassword')}
        />
        <ErrorAlert error={mutation.error} />
        <Group justify="flex-end">
          <Button type="submit" loading={mutation.isPending}>
            Change password
          </Button>
        </Group>
      </Stack>
    </form>
  );
}

export function AccountPage() {
  const { name, email } = useCurrentUser();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  return (
    <Page title="Your account" description={`${name} · ${email}`}>
      <Stack maw="36rem">
        <Section title="Appearance">
          <SegmentedControl
            aria-label="Appearance"
            value={colorScheme}
            onChange={setColorScheme}
            data={[
              { value: 'auto', label: 'System' },
              { value: 'light', label: 'Light' },
              { value: 'dark', label: 'Dark' },
            ]}
          />
        </Section>
        <Section
          title="Password"
          description="Changing it signs you out everywhere else."
        >
          <PasswordForm email={email} />
        </Section>
      </Stack>
    </Page>
  );
}
