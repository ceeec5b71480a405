import type { PropsWithChildren, ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCatalogStatus, useRefresh } from '../../hooks/useCatalog';
import { useIsConnected } from '../../hooks/useDevice';
import { ILLUSTRATIONS } from '../../styles/illustrations';
import { EmptyState } from '../common/EmptyState';

const FAILURE_MESSAGE = "Can't load park info. Try again.";

function CatalogError() {
  const isConnected = useIsConnected();
  const refreshCatalog = useRefresh();
  useAnnouncement(FAILURE_MESSAGE);
  return (
    <EmptyState
      illustration={ILLUSTRATIONS.lakeDusk}
      title={isConnected ? 'No answer right now' : "You're offline"}
      message={FAILURE_MESSAGE}
      actionLabel="Retry"
      onAction={refreshCatalog}
    />
  );
}

/** Shows `children` once there is a catalog; until then the skeleton or the error. */
export function CatalogGate({
  skeleton,
  children,
}: PropsWithChildren<{ skeleton: ReactNode }>) {
  switch (useCatalogStatus()) {
    case 'loading':
      return skeleton;
    case 'failed':
      return <CatalogError />;
    case 'ready':
      return children;
  }
}
