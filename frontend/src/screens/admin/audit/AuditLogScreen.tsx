import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, FilterBar, FilterChip, Notice, PagedList, Screen } from '../../../components';
import { getIsoDate } from '../../../domain/periods';
import { useAuditEntries } from '../../../hooks/useAuditEntries';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import { useSortedMembers } from '../../../hooks/useMembers';
import type { RootScreenProps } from '../../../navigation/types';
import type { AuditEntryResponse, Entity } from '../../../services/api';
import { AuditEntryRow } from './AuditEntryRow';

const SHOP_ENTITIES: Entity[] = [
  'expense',
  'shift',
  'cash_movement',
  'correction_request',
  'member',
  'shop',
];

export function AuditLogScreen({ navigation, route }: RootScreenProps<'AuditLog'>): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { role, shops } = useSession();
  const { members } = useSortedMembers();
  const [memberId, setMemberId] = useState<string | null>(null);
  const [entity, setEntity] = useState<Entity | null>(null);
  const entityId = route.params?.entityId;
  const { query, items, dropLaterPages } = useAuditEntries({
    entity_id: entityId,
    entity: entity ?? undefined,
    member_id: memberId ?? undefined,
  });
  const entities: Entity[] = role === 'owner' ? [...SHOP_ENTITIES, 'business'] : SHOP_ENTITIES;

  function createOpenHandler(entry: AuditEntryResponse): (() => void) | undefined {
    if (!shops.some(({ id }) => id === entry.after.shop_id)) return undefined;
    if (entry.entity === 'expense') {
      return () => navigation.navigate('ExpenseDetail', { expenseId: entry.entity_id });
    }
    const shiftId = entry.entity === 'shift' ? entry.entity_id : entry.after.shift_id;
    if (typeof shiftId !== 'string') return undefined;
    return () => navigation.navigate('ShiftDetail', { shiftId });
  }

  function clearFilters(): void {
    setMemberId(null);
    setEntity(null);
  }

  const header = entityId ? (
    <Notice
      tone="info"
      icon="filter-outline"
      message={t('audit.singleRecord')}
      value={t('audit.showAll')}
      onPress={() => navigation.setParams({ entityId: undefined })}
    />
  ) : (
    <FilterBar>
      <FilterChip
        label={t('audit.person')}
        allLabel={t('audit.allPeople')}
        options={members
          .filter((member) => member.status !== 'invited')
          .map((member) => ({ value: member.id, label: member.display_name }))}
        value={memberId}
        onChange={setMemberId}
      />
      <FilterChip<Entity>
        label={t('audit.kind')}
        allLabel={t('audit.allKinds')}
        options={entities.map((value) => ({ value, label: t(`audit.entities.${value}`) }))}
        value={entity}
        onChange={setEntity}
      />
    </FilterBar>
  );

  const emptyState =
    memberId || entity ? (
      <EmptyState
        icon="filter-outline"
        title={t('audit.noMatchTitle')}
        message={t('audit.noMatchMessage')}
        action={{ variant: 'outlined', label: t('audit.clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState icon="history" title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />
    );

  return (
    <Screen title={t('audit.title')} scrollable={false}>
      <PagedList
        query={query}
        items={items}
        dropLaterPages={dropLaterPages}
        getKey={(entry) => entry.id}
        getSectionKey={(entry) => getIsoDate(entry.at)}
        getSectionTitle={(entry) => formatRelativeDate(entry.at)}
        renderItem={(entry) => <AuditEntryRow entry={entry} onPress={createOpenHandler(entry)} />}
        header={header}
        empty={emptyState}
        offlineTitle={t('audit.offlineTitle')}
      />
    </Screen>
  );
}
