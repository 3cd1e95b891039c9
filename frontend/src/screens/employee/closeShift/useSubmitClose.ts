import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showConfirmation, useSubmit, type Submission } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { serializeDecimal } from '../../../domain/money';
import { useEnqueueClose } from '../../../hooks/useEnqueue';
import { useSession } from '../../../hooks/useMe';
import type { OpeningFloat } from '../../../hooks/useOpeningFloat';
import { useOpenShift } from '../../../hooks/useOpenShift';
import type { RootStackParamList } from '../../../navigation/types';
import type { ClosingShift } from '../../../services/sync/closeDrafts';
import { createBanknotes, type CloseShiftFormHandle } from './closeShiftSchema';

interface SubmitCloseOptions {
  form: CloseShiftFormHandle;
  shift: ClosingShift;
  photoFileName: string;
  openingFloat: OpeningFloat;
  onQueued(): Promise<void>;
}

/**
 * Queuing the close ends the shift and makes its count the next float. These values are frozen at
 * the submit, so that the summary does not change while the screen slides away.
 */
interface ShiftSnapshot {
  openingFloat: OpeningFloat;
  isShiftOpen: boolean;
}

export function useSubmitClose({
  form,
  shift,
  photoFileName,
  openingFloat,
  onQueued,
}: SubmitCloseOptions): Submission & ShiftSnapshot {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { haptics } = useAdapters();
  const { role } = useSession();
  const enqueueClose = useEnqueueClose();
  const currentSnapshot = {
    openingFloat,
    isShiftOpen: useOpenShift()?.clientId === shift.clientId,
  };
  const [frozenSnapshot, setFrozenSnapshot] = useState<ShiftSnapshot | null>(null);

  const submission = useSubmit(form, async ({ commission, balance, quantities, coins, note }) => {
    setFrozenSnapshot(currentSnapshot);
    try {
      await enqueueClose({
        openShift: shift,
        photoFileName,
        openingFloatCents: openingFloat.isKnown ? openingFloat.cents : null,
        figures: {
          commission_srd: serializeDecimal(commission),
          balance_srd: serializeDecimal(balance),
          banknotes: createBanknotes(quantities),
          coins_srd: serializeDecimal(coins),
          note,
        },
      });
    } catch (error) {
      setFrozenSnapshot(null);
      throw error;
    }
    await onQueued();
    haptics.playSuccess();
    showConfirmation(t('closeShift.submitted'));
    if (role === 'employee') navigation.popTo('EmployeeTabs', { screen: 'History' });
    else navigation.replace('MyHistory');
  });

  return {
    ...submission,
    ...(frozenSnapshot ?? currentSnapshot),
    isSubmitting: submission.isSubmitting || frozenSnapshot !== null,
  };
}
