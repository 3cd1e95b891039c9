import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
  TONE_COLORS,
  useAppTheme,
  useIsLargeFont,
  type Tone,
} from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle',
  neutral: 'information-outline',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  /** A bold figure or action word at the end of the line. */
  value?: string;
  onPress?(): void;
  /** A square-cornered strip across the whole screen. */
  banner?: boolean;
}

export function Notice({
  tone,
  message,
  icon = TONE_ICONS[tone],
  value,
  onPress,
  banner,
}: NoticeProps): ReactNode {
  const { colors } = useAppTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const style = [styles.notice, banner && styles.banner, { backgroundColor: colors[background] }];
  const isStacked = useIsLargeFont() && !banner;
  const textProps = {
    variant: 'label',
    color: foreground,
    maxFontSizeMultiplier: banner ? MAX_BAR_FONT_SCALE : undefined,
  } as const;
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <View style={[styles.body, !isStacked && styles.inlineBody]}>
        <Text {...textProps} style={!isStacked && styles.message}>
          {message}
        </Text>
        {value ? (
          <Text {...textProps} bold align="right" style={!isStacked && styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 48,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  banner: { borderRadius: 0, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  body: { flex: 1 },
  inlineBody: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
  value: { maxWidth: '55%' },
});
