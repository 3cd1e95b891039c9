import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, TONE_COLORS, useAppTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeAppearance {
  tone: Tone;
  icon: IconName;
}

const SHIFT_BADGES = {
  open: { tone: 'info', icon: 'clock-outline' },
  closed: { tone: 'success', icon: 'check' },
  flagged: { tone: 'error', icon: 'alert-circle' },
  reviewed: { tone: 'neutral', icon: 'check-all' },
  explained: { tone: 'warning', icon: 'information-outline' },
  not_counted: { tone: 'warning', icon: 'help-circle-outline' },
} satisfies Record<string, BadgeAppearance>;

const SYNC_BADGES = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  failed: { tone: 'error', icon: 'cloud-alert' },
} satisfies Record<string, BadgeAppearance>;

export type ShiftBadgeStatus = keyof typeof SHIFT_BADGES;

export function StatusBadge({ tone, icon, label }: BadgeAppearance & { label: string }): ReactNode {
  const { colors } = useAppTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={14} color={foreground} />
      <Text variant="small" bold color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function ShiftStatusBadge({ status }: { status: ShiftBadgeStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge {...SHIFT_BADGES[status]} label={t(`common.shiftStatuses.${status}`)} />;
}

export function SyncBadge({ status }: { status: keyof typeof SYNC_BADGES }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge {...SYNC_BADGES[status]} label={t(`common.syncStatuses.${status}`)} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
