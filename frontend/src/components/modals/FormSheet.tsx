import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { Notice } from '../feedback/Notice';
import { BottomSheet } from './BottomSheet';
import { DiscardDialog } from './DiscardDialog';

export interface FormSheetProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  destructive?: boolean;
  /** Asks for confirmation before the sheet is dismissed. */
  isDirty?: boolean;
  isSubmitting?: boolean;
  errorMessage?: string | null;
  onSubmit(): void;
  onDismiss(): void;
}

/** A bottom sheet with Cancel and a submit button. Open while mounted. */
export function FormSheet({
  title,
  submitLabel,
  destructive,
  isDirty,
  isSubmitting,
  errorMessage,
  onSubmit,
  onDismiss,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestDismiss(): void {
    if (isDirty) setIsConfirmingDiscard(true);
    else onDismiss();
  }

  const footer = (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <ButtonRow>
        <Button variant="outlined" label={t('common.actions.cancel')} onPress={requestDismiss} />
        <Button
          label={submitLabel}
          destructive={destructive}
          loading={isSubmitting}
          onPress={onSubmit}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <BottomSheet title={title} footer={footer} onDismiss={requestDismiss}>
        {children}
      </BottomSheet>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onDismiss} onDismiss={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
