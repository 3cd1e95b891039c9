import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, PhotoRow, RowGroup, Text } from '../../components';
import { getShiftNotices, hasUnrecordedTakings } from '../../domain/shiftNotices';
import { canSupervise } from '../../domain/shiftPermissions';
import { useSession } from '../../hooks/useMe';
import { usePhotoSource } from '../../hooks/usePhoto';
import type { ShiftDetailResponse } from '../../services/api';
import { spacing } from '../../theme';
import { AdjustmentList } from './AdjustmentList';
import { CorrectionRequestCard } from './CorrectionRequestCard';
import { DifferenceCard } from './DifferenceCard';
import { EarlierOpenShiftNotice } from './EarlierOpenShiftNotice';
import { CashFigures, WorkFigures } from './ShiftFigures';
import { ShiftHeaderCard } from './ShiftHeaderCard';

export function ShiftDetailBody({ shift }: { shift: ShiftDetailResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, role } = useSession();
  const { sheet_photo_id: photoId, counted_at: countedAt } = shift;
  const thumbnailSource = usePhotoSource(photoId, 'thumbnail');
  const photoTitle = t('shifts.detail.sheetPhoto');
  const isSupervisor = canSupervise(member, shift.member_id);

  return (
    <>
      <ShiftHeaderCard shift={shift} />
      <DifferenceCard shift={shift} />
      {isSupervisor && shift.has_discrepancy && <EarlierOpenShiftNotice shift={shift} />}
      {getShiftNotices(shift).map((notice) => (
        <Notice
          key={notice}
          tone={shift.status === 'reviewed' && !shift.review_reason ? 'neutral' : 'warning'}
          icon="information-outline"
          message={t(`shifts.notices.${notice}`)}
        />
      ))}
      {isSupervisor && countedAt && hasUnrecordedTakings(shift) && (
        <Button
          variant="outlined"
          icon="cash-plus"
          label={t('shifts.detail.recordTakings')}
          onPress={() =>
            navigation.navigate('CashMovementForm', {
              shopId: shift.shop_id,
              takingsCountedAt: countedAt,
            })
          }
        />
      )}
      {role === 'manager' && !isSupervisor && (
        <Notice tone="info" message={t('shifts.detail.ownShift')} />
      )}
      {[...shift.correction_requests].reverse().map((request) => (
        <CorrectionRequestCard
          key={request.id}
          shift={shift}
          request={request}
          canDecide={isSupervisor}
        />
      ))}
      {shift.note && (
        <Card gap={spacing.xs}>
          <Text variant="overline">{t('shifts.detail.note')}</Text>
          <Text>{shift.note}</Text>
        </Card>
      )}
      <CashFigures shift={shift} />
      <WorkFigures shift={shift} />
      {photoId && (
        <RowGroup>
          <PhotoRow
            title={photoTitle}
            source={thumbnailSource}
            onPress={() => navigation.navigate('PhotoViewer', { title: photoTitle, photoId })}
          />
        </RowGroup>
      )}
      {shift.status !== 'open' && <AdjustmentList adjustments={shift.adjustments} />}
    </>
  );
}
