import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, type ButtonProps } from '../../components';
import { useAuth } from '../../contexts/AuthContext';
import { useSyncQueue } from '../../hooks/useSyncQueue';

/** Signs out at once, or after a warning when the device queue is not empty. */
export function SignOutControl({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const operationCount = useSyncQueue().operations.length;
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  return (
    <>
      <Button
        variant={variant}
        icon="logout"
        label={t('settings.signOut.action')}
        onPress={() => (operationCount > 0 ? setIsWarningOpen(true) : void signOut())}
      />
      {isWarningOpen && (
        <ConfirmDialog
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message', { count: operationCount })}
          confirmLabel={t('settings.signOut.confirm')}
          onConfirm={() => void signOut()}
          onDismiss={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
