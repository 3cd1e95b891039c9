import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, DateField, Notice, OptionList, Text, TimeField } from '../../components';
import { getToday, type IsoDate } from '../../domain/periods';
import { useOpeningFloat } from '../../hooks/useOpeningFloat';
import { PICKED_TIME_CHOICE, type TillTimeValues } from './tillTime';
import type { TillTime } from './useTillTime';

function CorrectedCountNotice({ shopId, time }: { shopId: string; time: string }): ReactNode {
  const { t } = useTranslation();
  const lastCount = useOpeningFloat(shopId).parts.previous_count;
  if (!lastCount || Date.parse(time) > Date.parse(lastCount.counted_at)) return null;
  return <Notice tone="info" message={t('cashBook.time.correctsCount')} />;
}

interface TillTimeFieldsProps {
  label: string;
  tillTime: TillTime;
  shopId: string;
  /** The date with which the picker starts. */
  date: IsoDate;
}

/** Needs a `FormProvider` whose values include `TillTimeValues`. */
export function TillTimeFields({ label, tillTime, shopId, date }: TillTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TillTimeValues>();
  const { options, selectedChoice, enteredTime } = tillTime;

  function handleChoice(choice: string): void {
    if (choice === PICKED_TIME_CHOICE && choice !== selectedChoice) setValue('pickedDate', date);
    setValue('timeChoice', choice, { shouldDirty: true });
  }

  return (
    <Card>
      <Text variant="overline">{label}</Text>
      {!selectedChoice && <Notice tone="warning" message={t('cashBook.time.choiceHint')} />}
      <OptionList label={label} options={options} value={selectedChoice} onChange={handleChoice} />
      {selectedChoice === PICKED_TIME_CHOICE && (
        <>
          <DateField
            control={control}
            name="pickedDate"
            label={t('cashBook.time.day')}
            maximumDate={getToday()}
          />
          <TimeField control={control} name="pickedTime" label={t('common.fields.time')} />
        </>
      )}
      {enteredTime && shopId !== '' && <CorrectedCountNotice shopId={shopId} time={enteredTime} />}
    </Card>
  );
}
