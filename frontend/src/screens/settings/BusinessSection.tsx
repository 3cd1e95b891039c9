import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, RowGroup, SectionHeader } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useMe';
import { BusinessSheet, type BusinessFieldName } from './BusinessSheet';

export function BusinessSection(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { business } = useSession();
  const [editedField, setEditedField] = useState<BusinessFieldName | null>(null);
  return (
    <>
      <SectionHeader title={t('settings.business.title')} />
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="domain" />}
          title={t('settings.business.name')}
          subtitle={business.name}
          chevron
          onPress={() => setEditedField('name')}
        />
        <ListRow
          leading={<IconCircle icon="scale-balance" />}
          title={t('common.figures.tolerance')}
          subtitle={formatAmount(business.tolerance_srd, { currency: true })}
          chevron
          onPress={() => setEditedField('tolerance')}
        />
      </RowGroup>
      {editedField && (
        <BusinessSheet focusedField={editedField} onDismiss={() => setEditedField(null)} />
      )}
    </>
  );
}
