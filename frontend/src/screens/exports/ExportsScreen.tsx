import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFilter, FilterBar, Notice, Screen } from '../../components';
import { countDays, getPresetRange } from '../../domain/periods';
import { useSession } from '../../hooks/useMe';
import type { RootScreenProps } from '../../navigation/types';
import { ShopFilter } from '../admin/ShopFilter';
import { BusinessExports, OwnTimesheetExport } from './ExportLists';

const MAX_EXPORT_DAY_COUNT = 731;

export function ExportsScreen({ route }: RootScreenProps<'Exports'>): ReactNode {
  const { t } = useTranslation();
  const { role } = useSession();
  const [range, setRange] = useState(route.params?.range ?? getPresetRange('thisMonth'));
  const [shopId, setShopId] = useState(route.params?.shopId ?? null);
  const isOwnTimesheet = role === 'employee' || route.params?.ownTimesheet;
  const ExportList = isOwnTimesheet ? OwnTimesheetExport : BusinessExports;

  return (
    <Screen title={t(isOwnTimesheet ? 'exports.ownTimesheet' : 'exports.title')}>
      <FilterBar>
        <DateRangeFilter value={range} onChange={setRange} />
        {!isOwnTimesheet && <ShopFilter value={shopId} onChange={setShopId} />}
      </FilterBar>
      {countDays(range) > MAX_EXPORT_DAY_COUNT ? (
        <Notice tone="warning" message={t('errors.date_range_too_long')} />
      ) : (
        // The key cancels a download of the previous selection.
        <ExportList
          key={[range.startDate, range.endDate, shopId].join()}
          range={range}
          shopId={shopId}
        />
      )}
    </Screen>
  );
}
