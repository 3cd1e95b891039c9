import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard(): void;
  onDismiss(): void;
}

export function DiscardDialog({ onDiscard, onDismiss }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.actions.discard')}
      cancelLabel={t('common.discardChanges.keepEditing')}
      destructive
      onConfirm={onDiscard}
      onDismiss={onDismiss}
    />
  );
}
