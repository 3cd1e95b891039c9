import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Card, nameSchema, Notice, Text, TextField, useSubmit } from '../../components';
import { useCreateBusiness } from '../../hooks/useBusiness';
import { spacing } from '../../theme';
import { SignOutControl } from '../settings/SignOutControl';
import { SyncBanner } from '../sync/SyncBanner';
import { AuthLayout } from './AuthLayout';
import { InviteCheckCard } from './InviteCheckCard';

/** Without a name, the server derives one from the e-mail address. */
const optionalNameSchema = z
  .string()
  .transform((name) => name.trim() || undefined)
  .pipe(nameSchema.optional());

const formSchema = z.object({
  name: nameSchema,
  shop_name: nameSchema,
  display_name: optionalNameSchema,
});

export function CreateBusinessScreen(): ReactNode {
  const { t } = useTranslation();
  const createBusiness = useCreateBusiness();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', shop_name: '', display_name: '' },
  });
  const { onSubmit, isSubmitting, errorMessage } = useSubmit(form, (body) =>
    createBusiness.mutateAsync({ body }),
  );

  return (
    <AuthLayout tagline={t('auth.createBusiness.tagline')}>
      <Card variant="main" gap={spacing.gutter}>
        <Text role="heading" variant="heading">
          {t('auth.createBusiness.title')}
        </Text>
        <TextField
          control={form.control}
          name="name"
          label={t('auth.createBusiness.businessName')}
          icon="domain"
          autoCapitalize="words"
          onNext={() => form.setFocus('shop_name')}
        />
        <TextField
          control={form.control}
          name="shop_name"
          label={t('auth.createBusiness.shopName')}
          helperText={t('auth.createBusiness.currency')}
          icon="storefront-outline"
          autoCapitalize="words"
          onNext={() => form.setFocus('display_name')}
        />
        <TextField
          control={form.control}
          name="display_name"
          label={t('auth.createBusiness.ownName')}
          helperText={t('auth.createBusiness.ownNameHelp')}
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="name"
          onDone={onSubmit}
        />
        {errorMessage && <Notice tone="error" message={errorMessage} />}
        <Button label={t('auth.createBusiness.submit')} loading={isSubmitting} onPress={onSubmit} />
      </Card>
      <SyncBanner inline />
      <InviteCheckCard />
      <SignOutControl variant="text" />
    </AuthLayout>
  );
}
