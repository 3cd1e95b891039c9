import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconCircle, ListRow, RowGroup, SectionHeader, Text } from '../../components';
import { parseChange } from '../../domain/adjustments';
import { useFormat } from '../../hooks/useFormat';
import type { AdjustmentResponse } from '../../services/api';
import { spacing } from '../../theme';
import { useAdjustmentFormat } from './useAdjustmentFormat';

function AdjustmentRow({ adjustment }: { adjustment: AdjustmentResponse }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { formatChange } = useAdjustmentFormat();
  const cause = adjustment.reconciliation_cause;
  const author = cause ? t('shifts.adjustments.automatic') : adjustment.created_by_name;
  const subtitleLines = [
    // The `reason` of an automatic adjustment is technical English.
    cause ? t(`shifts.adjustments.causes.${cause}`) : adjustment.reason,
    adjustment.affects_till && t('shifts.adjustments.affectsTill'),
    [author, formatDateTime(adjustment.created_at)].filter(Boolean).join(' · '),
  ];
  return (
    <ListRow
      title={formatChange(adjustment.adjustment_type, parseChange(adjustment))}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      leading={<IconCircle icon={cause ? 'autorenew' : 'pencil-outline'} />}
    />
  );
}

export function AdjustmentList({ adjustments }: { adjustments: AdjustmentResponse[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('shifts.adjustments.title')} />
      {adjustments.length === 0 ? (
        <Text variant="caption" style={styles.emptyText}>
          {t('shifts.adjustments.empty')}
        </Text>
      ) : (
        <RowGroup>
          {adjustments.map((adjustment) => (
            <AdjustmentRow key={adjustment.id} adjustment={adjustment} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyText: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});
