import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormSheet,
  nameSchema,
  RowGroup,
  showToast,
  SwitchRow,
  TextField,
  useSubmit,
} from '../../../components';
import { useCreateShop, useUpdateShop } from '../../../hooks/useShops';
import type { ShopResponse } from '../../../services/api';

const formSchema = z.object({ name: nameSchema, active: z.boolean() });

interface ShopSheetProps {
  /** Without a shop the sheet adds one. */
  shop?: ShopResponse;
  onDismiss(): void;
}

export function ShopSheet({ shop, onDismiss }: ShopSheetProps): ReactNode {
  const { t } = useTranslation();
  const createShop = useCreateShop();
  const updateShop = useUpdateShop();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: shop?.name ?? '', active: shop?.active ?? true },
  });
  const submission = useSubmit(form, async (body) => {
    if (shop) await updateShop.mutateAsync({ path: { shop_id: shop.id }, body });
    else await createShop.mutateAsync({ body });
    showToast(t('staff.saved', { name: body.name }));
    onDismiss();
  });

  return (
    <FormSheet
      title={t(shop ? 'staff.shops.edit' : 'staff.shops.add')}
      submitLabel={t(shop ? 'common.actions.save' : 'common.actions.add')}
      {...submission}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('staff.shops.name')}
        helperText={shop ? undefined : t('staff.shops.nameHelp')}
        icon="storefront-outline"
        autoCapitalize="words"
        autoFocus={!shop}
        onDone={submission.onSubmit}
      />
      {shop && (
        <RowGroup inSheet>
          <SwitchRow
            control={form.control}
            name="active"
            label={t('staff.shops.active')}
            helperText={t('staff.shops.activeHelp')}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
