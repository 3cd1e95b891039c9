import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Button,
  Card,
  ChipsField,
  EmailField,
  FigureRow,
  Notice,
  Screen,
  showToast,
  TextField,
  useDiscardGuard,
  useSubmit,
} from '../../../components';
import { getMemberPermissions } from '../../../domain/memberPermissions';
import { serializeDecimal } from '../../../domain/money';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import { useInviteMember, useUpdateMember } from '../../../hooks/useMembers';
import type { MemberResponse } from '../../../services/api';
import { spacing } from '../../../theme';
import { memberFormSchema, ROLES, type MemberFormValues } from './memberFormSchema';
import { MemberStatusButton } from './MemberStatusButton';

/** Invites a new member, or edits `member`. Fields that the role may not change are left out. */
export function MemberForm({ member }: { member?: MemberResponse }): ReactNode {
  const { t } = useTranslation();
  const { language, formatAmount } = useFormat();
  const session = useSession();
  const permissions = getMemberPermissions(session.member, member);
  const inviteMember = useInviteMember();
  const updateMember = useUpdateMember();
  const shops = session.shops.filter((shop) => shop.active || member?.shop_ids.includes(shop.id));

  const form = useForm({
    resolver: zodResolver(memberFormSchema),
    defaultValues: {
      name: member?.display_name ?? '',
      email: member?.email ?? '',
      role: member?.role ?? 'employee',
      wage: member ? formatAmount(member.hourly_wage_srd) : '',
      shopIds: member?.shop_ids ?? (shops.length === 1 ? shops.map((shop) => shop.id) : []),
    },
  });
  const { control, formState } = form;
  const { dirtyFields, isDirty } = formState;
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty);
  const role = useWatch({ control, name: 'role' });

  async function saveMember(values: MemberFormValues): Promise<void> {
    const body = {
      display_name: values.name,
      email: values.email,
      role: values.role,
      hourly_wage_srd: serializeDecimal(values.wage),
      shop_ids: values.shopIds,
      language,
    };
    if (member) {
      // Only edited fields are sent, so that someone else's change to another field stays.
      const changes = {
        display_name: dirtyFields.name ? body.display_name : undefined,
        email: dirtyFields.email ? body.email : undefined,
        role: dirtyFields.role ? body.role : undefined,
        hourly_wage_srd: dirtyFields.wage ? body.hourly_wage_srd : undefined,
        shop_ids: dirtyFields.shopIds ? body.shop_ids : undefined,
        language,
      };
      await updateMember.mutateAsync({ path: { member_id: member.id }, body: changes });
      showToast(t('staff.saved', { name: values.name }));
    } else {
      await inviteMember.mutateAsync({ body });
      showToast(t('staff.inviteSent', { email: values.email }));
    }
    leaveScreen();
  }

  const { onSubmit, isSubmitting, errorMessage } = useSubmit(form, saveMember);

  const focusWage = permissions.canEditWage ? () => form.setFocus('wage') : undefined;
  const footer = (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        label={t(member ? 'common.actions.save' : 'staff.form.sendInvite')}
        loading={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <Screen title={member?.display_name ?? t('staff.emptyTitle')} leading="close" footer={footer}>
      <Card gap={spacing.gutter}>
        <TextField
          control={control}
          name="name"
          label={t('common.fields.name')}
          icon="account-outline"
          autoCapitalize="words"
          autoFocus={!member}
          onNext={permissions.canEditEmail ? () => form.setFocus('email') : focusWage}
        />
        {permissions.canEditEmail ? (
          <EmailField
            control={control}
            name="email"
            label={t('common.fields.email')}
            helperText={t('staff.form.emailHelp')}
            onNext={focusWage}
          />
        ) : (
          <FigureRow label={t('common.fields.email')} value={member?.email ?? ''} />
        )}
        {member && !permissions.canEditWage ? (
          <FigureRow
            label={t('common.figures.hourlyWage')}
            value={formatAmount(member.hourly_wage_srd, { currency: true })}
            detail={t('staff.form.wageLocked')}
          />
        ) : (
          <AmountField
            control={control}
            name="wage"
            label={t('common.figures.hourlyWage')}
            helperText={member && t('staff.form.wageHelp')}
          />
        )}
      </Card>
      {permissions.canEditShops && (
        <Card gap={spacing.gutter}>
          {permissions.canEditRole && (
            <ChipsField
              control={control}
              name="role"
              label={t('common.fields.role')}
              options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
              helperText={t(`staff.form.roleHelp.${role}`)}
            />
          )}
          {role !== 'owner' && (
            <ChipsField
              control={control}
              name="shopIds"
              label={t('staff.sections.shops')}
              options={shops.map((shop) => ({ value: shop.id, label: shop.name }))}
              multiple
            />
          )}
        </Card>
      )}
      {member && permissions.canChangeStatus && (
        <MemberStatusButton member={member} onChanged={leaveScreen} />
      )}
      {discardDialog}
    </Screen>
  );
}
