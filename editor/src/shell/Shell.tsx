import { Alert, AppShell, Box, Burger, Group } from '@mantine/core';
import { useDisclosure, useNetwork } from '@mantine/hooks';
import { WifiOff } from 'lucide-react';
import { Suspense } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';

import { ReferenceDataProvider } from '../api/ReferenceData';
import { Logo } from '../components/Logo';
import { LoadingCard } from '../components/QueryContent';
import { Navigation } from './Navigation';
import classes from './Shell.module.css';

export function Shell() {
  const [isMenuOpen, menu] = useDisclosure();
  const { online } = useNetwork();
  return (
    <AppShell
      header={{ height: { base: 56, sm: 0 } }}
      navbar={{
        width: 232,
        breakpoint: 'sm',
        collapsed: { mobile: !isMenuOpen },
      }}
      padding={{ base: 'md', md: 'xl' }}
    >
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" px="sm" justify="space-between">
          <Logo />
          <Burger
            opened={isMenuOpen}
            onClick={menu.toggle}
            aria-label="Menu"
            aria-expanded={isMenuOpen}
            size="sm"
            p={13}
            w={44}
            h={44}
          />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar
        p="sm"
        aria-label="Main"
        className={classes.navbar}
        mod={{ open: isMenuOpen }}
      >
        <Box visibleFrom="sm" px={4} pt="xs" pb="lg">
          <Logo />
        </Box>
        <Navigation onNavigate={menu.close} />
      </AppShell.Navbar>
      <AppShell.Main>
        <Box maw="76rem">
          {!online && (
            <Alert color="warning" icon={<WifiOff />} mb="md">
              You’re offline. What you see may be out of date, and nothing can
              be saved until you reconnect.
            </Alert>
          )}
          <ReferenceDataProvider>
            <Suspense fallback={<LoadingCard />}>
              <Outlet />
            </Suspense>
          </ReferenceDataProvider>
        </Box>
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}
