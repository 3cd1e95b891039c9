import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../components';
import { addPeriods, getIsoDate, getToday, type IsoDate } from '../../domain/periods';
import { getServerTimeMs } from '../../domain/serverClock';
import { useFormat } from '../../hooks/useFormat';
import { useShifts } from '../../hooks/useShifts';
import { DEFAULT_TIME_CHOICE, getEnteredTime, PICKED_TIME_CHOICE } from './tillTime';
import type { TillTimeValues } from './tillTime';

/** A stored expense's default time, and the expense date for which it is preselected. */
export interface RecordedTime {
  time: string;
  date: IsoDate;
}

interface TillTimeContext {
  values: TillTimeValues;
  shopId: string;
  /** The day to which the payment belongs. Its counts are offered. */
  date: IsoDate;
  recorded?: RecordedTime;
  enabled: boolean;
}

export interface TillTime {
  options: Option[];
  /** Undefined when the default time does not fit `date` and the user has not chosen yet. */
  selectedChoice: string | undefined;
  /** Null for the default time. */
  enteredTime: string | null;
  /** Returns whether the choice can be saved, and sets `errorMessage` if it cannot. */
  validateChoice(): boolean;
  errorMessage: string | null;
}

export function useTillTime({
  values,
  shopId,
  date,
  recorded,
  enabled,
}: TillTimeContext): TillTime {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime } = useFormat();
  const [invalidInputKey, setInvalidInputKey] = useState<string | null>(null);
  // A shift belongs to the day of its clock-in, so the previous day can hold a count on `date`.
  const { items: shifts } = useShifts(
    { shop_id: shopId, start_date: addPeriods('day', date, -1), end_date: date },
    { enabled: enabled && shopId !== '' },
  );

  const countOptions = shifts.flatMap(({ counted_at, member_name, adjusted_difference_srd }) => {
    if (!counted_at || getIsoDate(counted_at) < date) return [];
    const amount = formatAmount(adjusted_difference_srd ?? 0, { signed: true });
    return {
      value: counted_at,
      label: t('cashBook.time.beforeCount', { time: formatDateTime(counted_at) }),
      description: `${member_name} · ${t('cashBook.countDifference', { amount })}`,
    };
  });
  const defaultLabel = recorded
    ? t('cashBook.time.recorded', { time: formatDateTime(recorded.time) })
    : t('cashBook.time.now');
  const options = [
    { value: DEFAULT_TIME_CHOICE, label: defaultLabel },
    ...countOptions,
    { value: PICKED_TIME_CHOICE, label: t('cashBook.time.picked') },
  ];

  // Booking an earlier payment at the default time would put a false difference on two counts.
  const isDefaultPlausible = date === (recorded?.date ?? getToday());
  const timeChoice = values.timeChoice || (isDefaultPlausible ? DEFAULT_TIME_CHOICE : '');
  const selectedChoice = options.find(({ value }) => value === timeChoice)?.value;
  const enteredTime = selectedChoice ? getEnteredTime({ ...values, timeChoice }) : null;

  // The error applies to the input that was validated, and disappears when that input changes.
  const inputKey = `${selectedChoice}/${enteredTime}`;
  const errorKey = selectedChoice ? 'inFuture' : 'choiceRequired';

  return {
    options,
    selectedChoice,
    enteredTime,
    validateChoice() {
      const isPicked = selectedChoice === PICKED_TIME_CHOICE && enteredTime !== null;
      const isValid = isPicked
        ? Date.parse(enteredTime) <= getServerTimeMs()
        : selectedChoice !== undefined;
      setInvalidInputKey(isValid ? null : inputKey);
      return isValid;
    },
    errorMessage: enabled && invalidInputKey === inputKey ? t(`cashBook.time.${errorKey}`) : null,
  };
}
