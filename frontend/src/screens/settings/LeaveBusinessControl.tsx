import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, showToast } from '../../components';
import { useLeaveBusiness } from '../../hooks/useBusiness';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSession } from '../../hooks/useMe';
import { useOpenShift } from '../../hooks/useOpenShift';
import { useSyncQueue } from '../../hooks/useSyncQueue';

export function LeaveBusinessControl(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { name } = useSession().business;
  const hasOpenShift = useOpenShift() !== null;
  const hasUnsentWork = useSyncQueue().operations.length > 0;
  const leaveBusiness = useLeaveBusiness(() => showToast(t('settings.leave.done', { name })));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  // Without a membership the user could no longer send queued work or reach Close Shift.
  function requestLeave(): void {
    if (hasUnsentWork) return showToast(t('settings.leave.hasUnsentWork'), 'warning');
    if (hasOpenShift) return showToast(t('settings.leave.hasOpenShift'), 'warning');
    leaveBusiness.reset();
    setIsDialogOpen(true);
  }

  return (
    <>
      <Button variant="text" label={t('settings.leave.action')} onPress={requestLeave} />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('settings.leave.title', { name })}
          message={t('settings.leave.message')}
          confirmLabel={t('settings.leave.confirm')}
          destructive
          loading={leaveBusiness.isPending}
          errorMessage={leaveBusiness.error && getErrorMessage(leaveBusiness.error)}
          onConfirm={() => leaveBusiness.mutate({})}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
