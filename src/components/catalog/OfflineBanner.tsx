import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useIsRefreshing, useRefresh } from '../../hooks/useCatalog';
import { useLastSync } from '../../hooks/useLastSync';
import { Banner } from '../common/Banner';

/** Says how old the content is, while it cannot be refreshed. */
export function OfflineBanner() {
  const { timeText, isStale } = useLastSync();
  const isRefreshing = useIsRefreshing();
  const refreshCatalog = useRefresh();
  if (!isStale || !timeText) {
    return null;
  }
  return (
    <Banner
      icon={CloudOff}
      message={`Showing info from ${timeText}`}
      action={{
        label: isRefreshing ? 'Trying…' : 'Retry',
        onPress: refreshCatalog,
      }}
    />
  );
}
