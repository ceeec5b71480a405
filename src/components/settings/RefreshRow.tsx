import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useStore } from 'zustand';
import { useFeedback, useServices, useStores } from '../../context/AppContext';
import { getLocalDate } from '../../domain/calendar';
import { useIsRefreshing, useRefresh } from '../../hooks/useCatalog';
import { useToday } from '../../hooks/useDevice';
import { useLastSync } from '../../hooks/useLastSync';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { TextButton } from '../common/TextButton';

function useLastSyncText(): string {
  const { clock } = useServices();
  const { store } = useStores().catalog;
  const lastSyncAt = useStore(store, state => state.cache?.lastSyncAt);
  const { timeText } = useLastSync();
  const today = useToday();
  if (!lastSyncAt) {
    return 'Not loaded yet';
  }
  const date = getLocalDate(new Date(lastSyncAt), clock.getTimeZone());
  return date === today ? `Updated today, ${timeText}` : `Updated ${timeText}`;
}

export function RefreshRow() {
  const { store } = useStores().catalog;
  const { showToast } = useFeedback();
  const lastSyncText = useLastSyncText();
  const isRefreshing = useIsRefreshing();
  const refreshCatalog = useRefresh();

  async function refreshAndReport() {
    await refreshCatalog();
    showToast({
      message: store.getState().hasRefreshFailed
        ? "Can't load park info. Try again."
        : 'Park info is up to date.',
    });
  }

  return (
    <ListRow
      leading={<IconTile icon={RefreshCw} />}
      title="Park info"
      subtitle={isRefreshing ? 'Refreshing…' : lastSyncText}
      trailing={<TextButton label="Refresh" onPress={refreshAndReport} />}
    />
  );
}
