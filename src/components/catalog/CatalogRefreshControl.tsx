import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useRefresh } from '../../hooks/useCatalog';
import { useTheme } from '../../styles/theme';

/** Pull to refresh. On Android the scroll view passes itself in as `children`. */
export function CatalogRefreshControl(
  props: Omit<RefreshControlProps, 'refreshing'>,
) {
  const { colors } = useTheme();
  const refreshCatalog = useRefresh();
  // A background refresh shows no spinner, so this state is local.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refreshCatalog();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
