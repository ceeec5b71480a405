import { ActionIcon, AppShell, Group, NavLink } from '@mantine/core';
import {
  Bell,
  CalendarDays,
  CircleUserRound,
  History,
  LayoutDashboard,
  LogOut,
  Map,
  ShoppingBag,
  Sparkles,
  Trees,
  Upload,
  Users,
} from 'lucide-react';
import { Link, useLocation } from 'react-router';

import { fetchClient } from '../api/client';
import { useCurrentUser } from '../auth/currentUser';
import { notifyError } from '../components/notify';
import classes from './Shell.module.css';

/** Each item links to its first path segment, and is highlighted on any of them. */
const ITEMS = [
  { label: 'Overview', Icon: LayoutDashboard, segments: [''] },
  { label: 'Alerts', Icon: Bell, segments: ['alerts'] },
  {
    label: 'Properties',
    Icon: Trees,
    segments: ['properties', 'trails', 'map-features', 'amenities'],
  },
  { label: 'Events', Icon: CalendarDays, segments: ['events'] },
  { label: 'Must-sees', Icon: Sparkles, segments: ['must-sees'] },
  { label: 'Regions', Icon: Map, segments: ['regions'] },
  { label: 'Shop', Icon: ShoppingBag, segments: ['shop-categories'] },
  { label: 'Import', Icon: Upload, segments: ['import'] },
  { label: 'History', Icon: History, segments: ['history'] },
  { label: 'Staff', Icon: Users, segments: ['staff'], isAdminOnly: true },
];

async function signOut() {
  await fetchClient.DELETE('/admin/auth/login');
  // A full load drops everything that the page holds in memory.
  window.location.assign(import.meta.env.BASE_URL);
}

export function Navigation({ onNavigate }: { onNavigate: () => void }) {
  const user = useCurrentUser();
  const [, currentSegment = ''] = useLocation().pathname.split('/');
  const items = ITEMS.filter(
    item => !item.isAdminOnly || user.role === 'admin',
  );
  return (
    <>
      <AppShell.Section grow>
        {items.map(({ label, Icon, segments }) => (
          <NavLink
            key={label}
            component={Link}
            to={`/${segments[0]}`}
            label={label}
            leftSection={<Icon size={20} />}
            aria-current={
              segments.includes(currentSegment) ? 'page' : undefined
            }
            onClick={onNavigate}
            className={classes.link}
          />
        ))}
      </AppShell.Section>
      <Group gap={0} wrap="nowrap" mt="md">
        <NavLink
          component={Link}
          to="/account"
          label={user.name}
          description="Your account"
          styles={{ description: { opacity: 1 } }}
          leftSection={<CircleUserRound size={20} />}
          aria-current={currentSegment === 'account' ? 'page' : undefined}
          onClick={onNavigate}
          className={classes.link}
          miw={0}
        />
        <ActionIcon
          aria-label="Sign out"
          title="Sign out"

          onClick={() => signOut().catch(notifyError)}
        >
          <LogOut size={20} />
        </ActionIcon>
      </Group>
    </>
  );
}
