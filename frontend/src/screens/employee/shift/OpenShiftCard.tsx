import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, Row, SyncBadge, Text } from '../../../components';
import { getDurationLevel } from '../../../domain/shiftDuration';
import { useClock } from '../../../hooks/useClock';
import { useErrorCodeMessage } from '../../../hooks/useErrorMessage';
import { useSession } from '../../../hooks/useMe';
import type { OpenShift } from '../../../services/sync/openShift';
import { useIsLargeFont } from '../../../theme';

interface OpenShiftCardProps {
  openShift: OpenShift;
  hasDraft: boolean;
}

export function OpenShiftCard({ openShift, hasDraft }: OpenShiftCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useSession();
  const isLargeFont = useIsLargeFont();
  const getErrorCodeMessage = useErrorCodeMessage();
  const { shift: serverShift, queuedClockIn, ...shift } = openShift;
  const isOverdue = useClock((nowMs) => getDurationLevel(shift.clockInAt, nowMs)) === 'overdue';
  const refusalCode = queuedClockIn?.status === 'failed' ? queuedClockIn.lastError : null;
  const draftState = hasDraft ? 'resume' : 'start';
  const state = isOverdue ? 'overdue' : draftState;
  // An enlarged explanation follows the buttons, which it would push off the screen.
  const explanation = (
    <Text color="onSurfaceVariant">{t(`employee.openShift.${state}.message`)}</Text>
  );

  return (
    <Card variant="main">
      <Row wrap>
        <Text role="heading" variant="title">
          {t(isOverdue ? 'employee.overdueTitle' : 'employee.clockedIn')}
        </Text>
        {queuedClockIn && <SyncBadge status={queuedClockIn.status} />}
      </Row>
      {refusalCode && (
        <Notice
          tone="error"
          message={getErrorCodeMessage(refusalCode)}
          value={t('employee.view')}
          onPress={() => navigation.navigate('SyncQueue')}
        />
      )}
      {!isLargeFont && explanation}
      {isOverdue && role === 'owner' && serverShift && (
        <Button
          label={t('employee.viewShift')}
          onPress={() => navigation.navigate('ShiftDetail', { shiftId: serverShift.id })}
        />
      )}
      <Button
        variant={isOverdue ? 'outlined' : 'filled'}
        icon="cash-check"
        label={t(`employee.openShift.${state}.action`)}
        onPress={() => navigation.navigate('CloseShift', { shift })}
      />
      {isLargeFont && explanation}
    </Card>
  );
}
