import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  fontFamilies,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
  useAppTheme,
} from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../display/Icon';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChange}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value ? (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gap,
    borderRadius: radii.control,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
});
