import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, IconCircle, LinkButton, ListRow, showToast } from '../../../components';
import { getMemberPermissions } from '../../../domain/memberPermissions';
import { truncateName } from '../../../domain/text';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';
import type { Session } from '../../../hooks/useMe';
import { useResendInvite } from '../../../hooks/useMembers';
import type { MemberResponse } from '../../../services/api';

interface MemberRowProps {
  member: MemberResponse;
  session: Session;
}

function ResendInviteButton({ member }: { member: MemberResponse }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const getErrorMessage = useErrorMessage();
  const resendInvite = useResendInvite();

  function sendInvite(): void {
    if (resendInvite.isPending) return;
    resendInvite.mutate(
      { path: { member_id: member.id }, body: { language } },
      {
        onSuccess: () => showToast(t('staff.inviteSent', { email: member.email })),
        onError: (error) => showToast(getErrorMessage(error), 'error'),
      },
    );
  }

  return (
    <LinkButton
      label={t('staff.resend')}
      accessibilityLabel={t('staff.resendTo', { name: member.display_name })}
      onPress={sendInvite}
    />
  );
}

export const MemberRow = memo(function MemberRow({ member, session }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const navigation = useNavigation();
  const permissions = getMemberPermissions(session.member, member);
  const wage = formatAmount(member.hourly_wage_srd);
  const shopNames = session.shops
    .filter((shop) => member.shop_ids.includes(shop.id))
    .map((shop) => truncateName(shop.name))
    .join(', ');
  const shopLabel = member.role === 'owner' ? t('common.allShops') : shopNames || t('staff.noShop');
  const subtitle = `${t(`common.roles.${member.role}`)} · ${shopLabel}`;
  const onPress = permissions.canEditName
    ? () => navigation.navigate('MemberForm', { memberId: member.id })
    : undefined;

  if (member.status === 'invited') {
    return (
      <ListRow
        leading={<IconCircle icon="email-outline" tone="warning" />}
        title={member.display_name}
        subtitle={`${subtitle} · ${wage}`}
        action={permissions.canChangeStatus && <ResendInviteButton member={member} />}
        onPress={onPress}
      />
    );
  }
  const isActive = member.status === 'active';
  return (
    <ListRow
      leading={<Avatar name={member.display_name} tone={isActive ? 'info' : 'neutral'} />}
      title={member.display_name}
      subtitle={subtitle}
      value={isActive ? wage : undefined}
      valueLabel={t('common.figures.hourlyWage')}
      onPress={onPress}
    />
  );
});
