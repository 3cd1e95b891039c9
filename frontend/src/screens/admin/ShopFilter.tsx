import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../components';
import { useSession } from '../../hooks/useMe';

interface ShopFilterProps {
  /** The chip's text while no shop is picked. Defaults to "All shops". */
  placeholder?: string;
  value: string | null;
  onChange(shopId: string | null): void;
}

/** Inactive shops are included, because their history stays. */
export function ShopFilter({ placeholder, value, onChange }: ShopFilterProps): ReactNode {
  const { t } = useTranslation();
  const { shops } = useSession();
  return (
    <FilterChip
      label={t('common.fields.shop')}
      allLabel={t('common.allShops')}
      placeholder={placeholder ?? t('common.allShops')}
      options={shops.map((shop) => ({ value: shop.id, label: shop.name }))}
      value={value}
      onChange={onChange}
    />
  );
}
