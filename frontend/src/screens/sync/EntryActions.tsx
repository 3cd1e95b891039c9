import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ConfirmDialog, showToast } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';

interface EntryActionsProps {
  /** Null when there is nothing to share. */
  shareableText: string | null;
  discardMessage?: string;
  onDiscard(): Promise<void>;
}

export function EntryActions({
  shareableText,
  discardMessage,
  onDiscard,
}: EntryActionsProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { shareSheet } = useAdapters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function showError(error: unknown): void {
    showToast(getErrorMessage(error), 'error');
  }

  return (
    <>
      <ButtonRow>
        {shareableText !== null && (
          <Button
            variant="text"
            icon="share-variant-outline"
            label={t('common.actions.share')}
            accessibilityLabel={t('sync.shareAsText')}
            onPress={() => void shareSheet.shareText(shareableText).catch(showError)}
          />
        )}
        <Button
          variant="text"
          icon="trash-can-outline"
          label={t('common.actions.discard')}
          onPress={() => setIsDialogOpen(true)}
        />
      </ButtonRow>
      {isDialogOpen && (
        <ConfirmDialog
          title={t('sync.discard.title')}
          message={discardMessage ?? t('sync.discard.message')}
          confirmLabel={t('common.actions.discard')}
          destructive
          onConfirm={() => {
            setIsDialogOpen(false);
            onDiscard().catch(showError);
          }}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
