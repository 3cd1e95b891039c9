import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, DifferenceChart, ListRow, Notice, StatGrid, Text } from '../../../components';
import { parseDecimal } from '../../../domain/money';
import { getShortagePattern } from '../../../domain/shortagePattern';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import type { MemberTotals } from '../../../services/api';
import { spacing } from '../../../theme';

interface MemberTotalsCardProps {
  member: MemberTotals;
  onPress(): void;
}

export function MemberTotalsCard({ member, onPress }: MemberTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { business } = useSession();
  const { totals } = member;
  const differences = member.daily_differences.map((day) =>
    parseDecimal(day.adjusted_difference_srd),
  );
  const pattern = getShortagePattern(differences);
  const patternText = t('reports.staff.shortDays', {
    shortDayCount: pattern.shortDayCount,
    count: pattern.dayCount,
  });

  return (
    <>
      <ListRow
        leading={<Avatar name={member.member_name} />}
        title={member.member_name}
        subtitle={t('reports.staff.shiftCount', { count: totals.shift_count })}
        chevron
        onPress={onPress}
      />
      <View style={styles.body}>
        <StatGrid
          stats={[
            { label: t('common.figures.hours'), value: formatAmount(totals.hours) },
            { label: t('reports.staff.sundayHours'), value: formatAmount(member.sunday_hours) },
            { label: t('reports.staff.overtimeHours'), value: formatAmount(member.overtime_hours) },
            { label: t('common.figures.laborCost'), value: formatAmount(totals.labor_cost_srd) },
            { label: t('common.figures.short'), value: formatAmount(totals.shortage_srd) },
            {
              label: t('common.figures.over'),
              value: formatAmount(totals.overage_srd, { signed: true }),
            },
          ]}
        />
        {differences.length > 0 && (
          <View style={styles.chart}>
            <Text variant="caption">{t('reports.staff.differencePerDay')}</Text>
            <DifferenceChart
              accessibilityLabel={patternText}
              differences={differences}
              toleranceCents={parseDecimal(business.tolerance_srd)}
            />
          </View>
        )}
        {pattern.isSteady && <Notice tone="warning" icon="trending-down" message={patternText} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  chart: { gap: spacing.xs },
});
