import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, IconCircle, Row, Text, Touchable, type IconName } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import type { AuditEntryResponse, Entity } from '../../../services/api';
import { radii, spacing, useAppTheme } from '../../../theme';
import { describeAuditEntry, type FieldChange } from './describeAuditEntry';

const ENTITY_ICONS: Record<Entity, IconName> = {
  business: 'domain',
  shop: 'storefront-outline',
  member: 'account-outline',
  shift: 'clock-outline',
  expense: 'receipt-text-outline',
  cash_movement: 'cash-multiple',
  correction_request: 'comment-edit-outline',
};

function ChangeLine({ label, before, after }: FieldChange): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      style={styles.change}
      aria-label={
        before === null ? `${label}: ${after}` : t('audit.change', { label, before, after })
      }
    >
      <Text variant="caption">{label}</Text>
      <View style={styles.values}>
        {before !== null && (
          <>
            <Text variant="label" color="onSurfaceVariant" style={styles.value}>
              {before}
            </Text>
            <Icon name="arrow-right" size={16} />
          </>
        )}
        <Text variant="label" bold style={styles.value}>
          {after}
        </Text>
      </View>
    </View>
  );
}

interface AuditEntryRowProps {
  entry: AuditEntryResponse;
  /** On the record's own screen: omits the subject and shows the date. */
  isOnRecord?: boolean;
  onPress?(): void;
}

export function AuditEntryRow({ entry, isOnRecord, onPress }: AuditEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormat();
  const { shops } = useSession();
  const { title, subject, changes } = describeAuditEntry(entry, { t, formatter, shops });
  const time = isOnRecord ? formatter.formatDateTime(entry.at) : formatter.formatTime(entry.at);

  const content = (
    <>
      <IconCircle
        icon={ENTITY_ICONS[entry.entity]}
        tone={entry.action === 'void' ? 'neutral' : 'info'}
      />
      <Column fill>
        <Row align="flex-start">
          <Column fill>
            <Text variant="title">{title}</Text>
          </Column>
          {onPress && <Icon name="chevron-right" />}
        </Row>
        {!isOnRecord && (
          <Text variant="label" numberOfLines={3}>
            {subject}
          </Text>
        )}
        <Text variant="caption">{t('audit.byline', { name: entry.member_name, time })}</Text>
        {changes.length > 0 && (
          <View style={[styles.changes, { backgroundColor: colors.background }]}>
            {changes.map((change) => (
              <ChangeLine key={change.label} {...change} />
            ))}
          </View>
        )}
      </Column>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  changes: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  values: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  value: { maxWidth: '100%' },
});
