import { Modal, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Outlet } from 'react-router';

import { LOGIN_QUERY } from '../api/queryClient';
import { QueryContent } from '../components/QueryContent';
import { SplashScreen } from '../shell/SplashScreen';
import { AuthLayout } from './AuthLayout';
import { CurrentUserContext, type User } from './currentUser';
import { SignInForm } from './SignInForm';

/** Above any dialog that was open when the login expired. */
const SIGN_IN_Z_INDEX = 350;

/** An expired login is renewed in a dialog, so the form behind it keeps its input. */
export function RequireLogin() {
  const query = useQuery(LOGIN_QUERY);
  const user = query.data?.user;
  const [lastUser, setLastUser] = useState<User | null>(null);
  if (user && user !== lastUser) {
    setLastUser(user);
  }

  if (query.isPending) {
    return <SplashScreen />;
  }
  if (!lastUser) {
    return (
      <AuthLayout
        title="Sign in"
        description="The staff console for park information and alerts."
      >
        <QueryContent query={query}>{() => <SignInForm />}</QueryContent>
      </AuthLayout>
    );
  }
  return (
    <CurrentUserContext value={lastUser}>
      <Outlet />
      <Modal
        opened={!user}
        onClose={() => {}}
        withCloseButton={false}
        title="Sign in again"
        zIndex={SIGN_IN_Z_INDEX}
      >
        <Stack>
          <Text c="dimmed" size="sm">
            You were signed out. Everything you typed is still here.
          </Text>
          <SignInForm knownEmail={lastUser.email} />
        </Stack>
      </Modal>
    </CurrentUserContext>
  );
}
