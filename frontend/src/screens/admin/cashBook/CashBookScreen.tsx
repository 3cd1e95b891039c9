import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, EmptyState, PagedList, Screen } from '../../../components';
import { getIsoDate } from '../../../domain/periods';
import { useCashBook } from '../../../hooks/useCashBook';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import { useOpeningFloat } from '../../../hooks/useOpeningFloat';
import { useSyncQueue } from '../../../hooks/useSyncQueue';
import type { RootScreenProps } from '../../../navigation/types';
import { mergeCashBookItems, type CashBookItem } from './cashBookItems';
import { CountRow, MovementRow, QueuedEntryRow } from './CashBookRows';
import { CashMovementSheet } from './CashMovementSheet';
import { TillCard } from './TillCard';

export function CashBookScreen({ navigation, route }: RootScreenProps<'CashBook'>): ReactNode {
  const { shopId } = route.params;
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const shop = useSession().shops.find(({ id }) => id === shopId);
  const { query, items: entries, dropLaterPages } = useCashBook(shopId);
  const { operations } = useSyncQueue();
  const openingFloat = useOpeningFloat(shopId);
  const [openMovementId, setOpenMovementId] = useState<string | null>(null);

  function renderItem(item: CashBookItem): ReactNode {
    if ('syncStatus' in item) {
      return <QueuedEntryRow entry={item} onPress={() => navigation.navigate('SyncQueue')} />;
    }
    const { shift, movement } = item;
    if (movement) {
      return (
        <MovementRow
          entry={item}
          movement={movement}
          onPress={() => setOpenMovementId(movement.id)}
        />
      );
    }
    return (
      shift && (
        <CountRow
          entry={item}
          shift={shift}
          onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
        />
      )
    );
  }

  const header = (
    <>
      {openingFloat.isKnown && <TillCard openingFloat={openingFloat} />}
      {(query.data || query.isPending) && (
        <ButtonRow>
          <Button
            variant="outlined"
            icon="clock-outline"
            label={t('common.tabs.Shifts')}
            onPress={() => navigation.popTo('AdminTabs', { screen: 'Shifts', params: { shopId } })}
          />
          <Button
            variant="outlined"
            icon="receipt-text-outline"
            label={t('common.tabs.Expenses')}
            onPress={() =>
              navigation.popTo('AdminTabs', { screen: 'Expenses', params: { shopId } })
            }
          />
        </ButtonRow>
      )}
    </>
  );
  const items = mergeCashBookItems(entries, operations, shopId);
  const isEmpty = query.data !== undefined && items.length === 0;

  return (
    <Screen
      title={t('cashBook.title')}
      subtitle={shop?.name}
      scrollable={false}
      fab={
        isEmpty
          ? undefined
          : {
              label: t('cashBook.record'),
              onPress: () => navigation.navigate('CashMovementForm', { shopId }),
            }
      }
    >
      <PagedList
        query={query}
        items={items}
        dropLaterPages={dropLaterPages}
        getKey={(item) => item.id}
        getSectionKey={(item) => getIsoDate(item.occurred_at)}
        getSectionTitle={(item) => formatRelativeDate(item.occurred_at)}
        renderItem={renderItem}
        header={isEmpty ? undefined : header}
        empty={
          <EmptyState
            icon="cash-register"
            title={t('cashBook.emptyTitle')}
            message={t('cashBook.emptyMessage')}
            action={{
              icon: 'plus',
              label: t('cashBook.addStartingCash'),
              onPress: () =>
                navigation.navigate('CashMovementForm', { shopId, isStartingCash: true }),
            }}
          />
        }
        onRefresh={() => Promise.all([query.refetch(), openingFloat.refetch()])}
        hasFab
      />
      {openMovementId && (
        <CashMovementSheet movementId={openMovementId} onDismiss={() => setOpenMovementId(null)} />
      )}
    </Screen>
  );
}
