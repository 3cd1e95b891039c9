import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, showToast } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';
import { useUpdateMember } from '../../../hooks/useMembers';
import type { MemberResponse } from '../../../services/api';

const CHANGE_BY_STATUS = {
  active: 'deactivate',
  invited: 'withdraw',
  deactivated: 'reactivate',
} as const;

type StatusChange = (typeof CHANGE_BY_STATUS)[MemberResponse['status']];

interface MemberStatusButtonProps {
  member: MemberResponse;
  onChanged(): void;
}

export function MemberStatusButton({ member, onChanged }: MemberStatusButtonProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const getErrorMessage = useErrorMessage();
  const updateMember = useUpdateMember();
  // Held while the dialog is open, because the refetched member already has the new status.
  const [pendingChange, setPendingChange] = useState<StatusChange | null>(null);
  const change = pendingChange ?? CHANGE_BY_STATUS[member.status];
  const isDestructive = change !== 'reactivate';
  const name = member.display_name;

  function openDialog(): void {
    updateMember.reset();
    setPendingChange(change);
  }

  function applyChange(): void {
    const status = isDestructive ? 'deactivated' : 'active';
    updateMember.mutate(
      { path: { member_id: member.id }, body: { status, language } },
      {
        onSuccess() {
          showToast(t(`staff.${change}.done`, { name }));
          setPendingChange(null);
          onChanged();
        },
      },
    );
  }

  return (
    <>
      <Button variant="text" label={t(`staff.${change}.action`)} onPress={openDialog} />
      {pendingChange && (
        <ConfirmDialog
          title={t(`staff.${change}.title`, { name })}
          message={t(`staff.${change}.message`)}
          confirmLabel={t(`staff.${change}.action`)}
          destructive={isDestructive}
          loading={updateMember.isPending}
          errorMessage={updateMember.error && getErrorMessage(updateMember.error)}
          onConfirm={applyChange}
          onDismiss={() => setPendingChange(null)}
        />
      )}
    </>
  );
}
