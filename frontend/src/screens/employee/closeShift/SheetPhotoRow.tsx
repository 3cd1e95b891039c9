import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton, PhotoRow, RowGroup } from '../../../components';
import { calculateHours } from '../../../domain/shiftTotals';
import { useClock } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useStoredPhotoSource } from '../../../hooks/usePhoto';
import type { ClosingShift } from '../../../services/sync/closeDrafts';

interface SheetPhotoRowProps {
  shift: ClosingShift;
  isShiftOpen: boolean;
  photoFileName: string;
  commissionCents: number;
  onRetake(): void;
}

/** The photo of the commission sheet, with the commission and the running time of the shift. */
export function SheetPhotoRow({
  shift,
  isShiftOpen,
  photoFileName,
  commissionCents,
  onRetake,
}: SheetPhotoRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatHours, formatTimeRange } = useFormat();
  const photoSource = useStoredPhotoSource(photoFileName);
  const runningTime = useClock((nowMs) => {
    const hours = formatHours(calculateHours(nowMs - Date.parse(shift.clockInAt)));
    return `${formatTimeRange(shift.clockInAt, nowMs)} · ${hours}`;
  });
  return (
    <RowGroup>
      <PhotoRow
        source={photoSource}
        title={`${t('common.figures.commission')} ${formatAmount(commissionCents)}`}
        subtitle={isShiftOpen ? runningTime : shift.shopName}
        onPress={() =>
          navigation.navigate('PhotoViewer', {
            title: t('closeShift.photo.title'),
            fileName: photoFileName,
          })
        }
        action={<LinkButton label={t('closeShift.photo.retake')} onPress={onRetake} />}
      />
    </RowGroup>
  );
}
