import type { ReactNode } from 'react';

import { CONTENT_KINDS } from '../api/records';
import { LinkTabs } from '../components/LinkTabs';
import { Page } from '../components/Page';

const KINDS = ['properties', 'trails', 'map-features', 'amenities'] as const;

const LINKS = KINDS.map(kind => ({
  label: CONTENT_KINDS[kind].title,
  to: `/${kind}`,
}));

interface Props {
  kind: (typeof KINDS)[number];
  actions: ReactNode;
  children: ReactNode;
}

/** One of the four lists under Properties in the navigation. */
export function PropertiesSection({ kind, actions, children }: Props) {
  return (
    <Page title={CONTENT_KINDS[kind].title} actions={actions}>
      <LinkTabs label="Lists" links={LINKS} />
      {children}
    </Page>
  );
}
