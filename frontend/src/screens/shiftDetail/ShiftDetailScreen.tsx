import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, showToast, Skeleton, type AppBarAction } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useMe';
import { useShift } from '../../hooks/useShifts';
import type { RootScreenProps } from '../../navigation/types';
import type { ShiftDetailResponse } from '../../services/api';
import { formatClosingSlip } from './closingSlip';
import { ShiftActions, hasShiftActions } from './ShiftActions';
import { ShiftDetailBody } from './ShiftDetailBody';
import { formatSlipNumber } from './shiftTexts';

/** Returns the share action, which only a counted shift has. */
function useSlipActions(shift: ShiftDetailResponse | undefined): AppBarAction[] {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const { shareSheet } = useAdapters();
  const { business } = useSession();
  if (!shift?.slip_number) return [];

  const options = { shift, slipNumber: shift.slip_number, businessName: business.name, t, format };
  function shareSlip(): void {
    shareSheet
      .shareText(formatClosingSlip(options))
      .catch((error: unknown) => showToast(getErrorMessage(error), 'error'));
  }
  return [{ icon: 'share-variant-outline', label: t('shifts.slip.share'), onPress: shareSlip }];
}

export function ShiftDetailScreen({ route }: RootScreenProps<'ShiftDetail'>): ReactNode {
  const { shiftId, fromReviewQueue = false } = route.params;
  const { t } = useTranslation();
  const { member } = useSession();
  const query = useShift(shiftId);
  const shift = query.data;
  const slipActions = useSlipActions(shift);

  return (
    <Screen
      title={
        shift?.slip_number
          ? t('shifts.detail.numberedTitle', { number: formatSlipNumber(shift.slip_number) })
          : t('shifts.detail.title')
      }
      actions={slipActions}
      onRefresh={query.refetch}
      footer={
        shift &&
        hasShiftActions(shift, member) && (
          <ShiftActions shift={shift} fromReviewQueue={fromReviewQueue} />
        )
      }
    >
      <QueryState
        query={query}
        skeleton={<Skeleton variant="cards" count={3} />}
        offlineTitle={t('shifts.detail.offlineTitle')}
      >
        {(loadedShift) => <ShiftDetailBody shift={loadedShift} />}
      </QueryState>
    </Screen>
  );
}
