import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, ConfirmDialog, showToast, Text } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import type { CloseDrafts } from '../../../hooks/useCloseDrafts';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import { useShifts } from '../../../hooks/useShifts';
import { useSyncQueue } from '../../../hooks/useSyncQueue';
import type { CloseDraft } from '../../../services/sync/closeDrafts';
import { findQueuedClose } from '../../../services/sync/operations';

interface UnsentCountCardProps {
  draft: CloseDraft;
  drafts: CloseDrafts;
}

/** Offers the draft of a shift that was force-closed before its count was submitted. */
export function UnsentCountCard({ draft, drafts }: UnsentCountCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { photoStore } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const { member } = useSession();
  const { items: shifts } = useShifts({ member_id: member.id });
  const { operations } = useSyncQueue();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { shift, photoFileName } = draft;

  const isQueued = findQueuedClose(operations, shift.clientId) !== undefined;
  const isCounted = shifts.some(
    ({ client_id, counted_at }) => client_id === shift.clientId && counted_at !== null,
  );

  async function discardDraft(): Promise<void> {
    try {
      await drafts.deleteDraft(shift.clientId);
      await drafts.refetch();
      if (photoFileName) await photoStore.deletePhoto(photoFileName);
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  // The server takes one count per shift, so a second one could never be sent.
  const discardObsoleteDraft = useEffectEvent(discardDraft);
  useEffect(() => {
    if (isCounted && !isQueued) void discardObsoleteDraft();
  }, [isCounted, isQueued]);

  if (isQueued || isCounted) return null;
  return (
    <Card tone="warning">
      <Text role="heading" variant="title" color="warning">
        {t('employee.unsentCount.title')}
      </Text>
      <Text color="warning">
        {t('employee.unsentCount.message', {
          shopName: shift.shopName,
          time: formatDateTime(shift.clockInAt),
        })}
      </Text>
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common.actions.discard')}
          onPress={() => setIsDiscarding(true)}
        />
        <Button
          label={t('employee.unsentCount.finish')}
          onPress={() => navigation.navigate('CloseShift', { shift })}
        />
      </ButtonRow>
      {isDiscarding && (
        <ConfirmDialog
          destructive
          title={t('employee.unsentCount.discardTitle')}
          message={t('employee.unsentCount.discardMessage')}
          confirmLabel={t('common.actions.discard')}
          onConfirm={() => void discardDraft()}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
