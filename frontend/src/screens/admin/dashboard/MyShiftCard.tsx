import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, RowGroup, SyncBadge } from '../../../components';
import { truncateName } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import type { OpenShift } from '../../../services/sync/openShift';

export function MyShiftCard({ openShift }: { openShift: OpenShift | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const subtitle = openShift
    ? `${truncateName(openShift.shopName)} · ${t('shifts.since', { time: formatDateTime(openShift.clockInAt) })}`
    : t('dashboard.myShift.clockIn');
  return (
    <RowGroup>
      <ListRow
        title={t('dashboard.myShift.title')}
        subtitle={subtitle}
        leading={<IconCircle icon="clock-outline" />}
        badge={openShift?.queuedClockIn && <SyncBadge status={openShift.queuedClockIn.status} />}
        chevron
        onPress={() => navigation.navigate('MyShift')}
      />
    </RowGroup>
  );
}
