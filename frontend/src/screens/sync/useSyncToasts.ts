import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useAccount } from '../../contexts/AuthContext';
import { useErrorCodeMessage } from '../../hooks/useErrorMessage';

/** An operation that took longer than this was seen waiting, so its arrival is announced. */
const NOTICEABLE_DELAY_MS = 15_000;

export function useSyncToasts(): void {
  const { t } = useTranslation();
  const getCodeMessage = useErrorCodeMessage();
  const { queue } = useAccount();

  const announceLastEvent = useEffectEvent(() => {
    const event = queue.lastEvent.getValue();
    if (!event) return;
    const { kind, lastError, attemptCount, createdAt } = event.operation;

    if (event.type === 'clock_in_conflict') {
      showToast(getCodeMessage('open_shift_exists'), 'warning');
    } else if (event.type === 'failed') {
      const reason = getCodeMessage(lastError ?? 'unknown');
      showToast(t('sync.toast.failed', { kind: t(`sync.kinds.${kind}`), reason }), 'error');
    } else if (queue.contents.getValue().operations.length === 0) {
      const isDelayed =
        attemptCount > 0 || Date.now() - Date.parse(createdAt) > NOTICEABLE_DELAY_MS;
      if (isDelayed) showToast(t('sync.toast.synced'));
    }
  });

  useEffect(() => queue.lastEvent.subscribe(() => announceLastEvent()), [queue]);
}
