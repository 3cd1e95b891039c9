import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '../../theme';

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.outlineVariant }} />
  );
}
