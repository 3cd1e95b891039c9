import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, type RefreshControlProps } from 'react-native';

import { useAppTheme, type ColorRole } from '../../theme';

/** Returns a refresh control that spins only for a pull, not for a background refetch. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
  tintColor: ColorRole = 'primary',
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors[tintColor]}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      style={styles.control}
    />
  );
}

// iOS draws the spinner behind the content, where the curved header would cover it.
const styles = StyleSheet.create({ control: { zIndex: 1 } });
