import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFilter, FilterBar, FilterChip } from '../../../components';
import type { ShiftStatusFilter } from '../../../domain/shiftStatus';
import { useSortedMembers } from '../../../hooks/useMembers';
import type { AdminTabParamList } from '../../../navigation/types';
import { ShopFilter } from '../ShopFilter';

export type ShiftFilters = NonNullable<AdminTabParamList['Shifts']>;

const STATUSES: ShiftStatusFilter[] = ['open', 'closed', 'flagged', 'explained', 'reviewed'];

interface ShiftFilterBarProps {
  filters: ShiftFilters;
  onChange(changedFilters: ShiftFilters): void;
}

export function ShiftFilterBar({ filters, onChange }: ShiftFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { members } = useSortedMembers();
  return (
    <FilterBar>
      <DateRangeFilter
        value={filters.range ?? null}
        onChange={(range) => onChange({ range })}
        onClear={() => onChange({ range: null })}
      />
      <ShopFilter
        placeholder={t('common.fields.shop')}
        value={filters.shopId ?? null}
        onChange={(shopId) => onChange({ shopId: shopId ?? undefined })}
      />
      <FilterChip
        label={t('common.fields.employee')}
        allLabel={t('shifts.list.allEmployees')}
        options={members
          .filter((member) => member.status !== 'invited')
          .map((member) => ({ value: member.id, label: member.display_name }))}
        value={filters.memberId ?? null}
        onChange={(memberId) => onChange({ memberId: memberId ?? undefined })}
      />
      <FilterChip
        label={t('common.fields.status')}
        allLabel={t('shifts.list.allStatuses')}
        options={STATUSES.map((value) => ({ value, label: t(`common.shiftStatuses.${value}`) }))}
        value={filters.status ?? null}
        onChange={(status) => onChange({ status: status ?? undefined })}
      />
    </FilterBar>
  );
}
