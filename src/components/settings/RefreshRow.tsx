import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useFeedback, useStores } from '../../context/AppContext';
import { useIsRefreshing, useRefresh } from '../../hooks/useCatalog';
import { useLastSync } from '../../hooks/useLastSync';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { TextButton } from '../common/TextButton';

export function RefreshRow() {
  const { store } = useStores().catalog;
  const { showToast } = useFeedback();
  const { timeText } = useLastSync();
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

  const lastSyncText = timeText ? `Updated ${timeText}` : 'Not loaded yet';
  return (
    <ListRow
      leading={<IconTile icon={RefreshCw} />}
      title="Park info"
      subtitle={isRefreshing ? 'Refreshing…' : lastSyncText}
      trailing={<TextButton label="Refresh" onPress={refreshAndReport} />}
    />
  );
}
