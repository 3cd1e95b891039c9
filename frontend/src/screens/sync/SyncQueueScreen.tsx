import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  EmptyState,
  IconCircle,
  Notice,
  Row,
  Screen,
  Text,
} from '../../components';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useMe } from '../../hooks/useMe';
import { useSyncActivity, useSyncQueue } from '../../hooks/useSyncQueue';
import type { RootScreenProps } from '../../navigation/types';
import { findBlocker } from '../../services/sync/queueRules';
import { EntryActions } from './EntryActions';
import { OperationCard } from './OperationCard';

/** Also open to an account without a membership, whose refused count is still on the phone. */
export function SyncQueueScreen({ navigation }: RootScreenProps<'SyncQueue'>): ReactNode {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const queue = useSyncQueue();
  const activity = useSyncActivity();
  const isOffline = useConnectivity() === 'offline';
  const { operations, unreadableEntries } = queue;
  const hasSendableWork = operations.some(
    (operation) => operation.status === 'pending' && !findBlocker(operation, operations),
  );

  const sendButton = (
    <Button
      icon="cloud-upload-outline"
      label={t('sync.sendNow')}
      loading={activity !== null}
      onPress={() => void queue.sync()}
    />
  );

  return (
    <Screen
      title={t('sync.title')}
      hideBanner
      onRefresh={queue.sync}
      footer={hasSendableWork ? sendButton : undefined}
    >
      {operations.length + unreadableEntries.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
        />
      )}
      {hasSendableWork && (
        <Notice
          tone={isOffline ? 'warning' : 'info'}
          icon={isOffline ? 'wifi-off' : undefined}
          message={t(isOffline ? 'sync.banner.offline_zero' : 'sync.intro')}
        />
      )}
      {operations.map((operation) => (
        <OperationCard
          key={operation.id}
          operation={operation}
          activity={activity?.operationId === operation.id ? activity : null}
          isBlocked={findBlocker(operation, operations) !== undefined}
          senderName={me?.member?.display_name ?? me?.email ?? ''}
          onRetry={() => void queue.retryOperation(operation.id)}
          onRetakePhoto={() =>
            navigation.navigate('QueuedPhotoCamera', { operationId: operation.id })
          }
          onDiscard={() => queue.discardOperation(operation.id)}
        />
      ))}
      {unreadableEntries.map(({ key, text }) => (
        <Card key={key}>
          <Row align="flex-start">
            <IconCircle icon="file-alert-outline" tone="error" />
            <Column fill>
              <Text role="heading" variant="title">
                {t('sync.unreadable.title')}
              </Text>
              <Text variant="caption">{t('sync.unreadable.message')}</Text>
            </Column>
          </Row>
          <EntryActions shareableText={text} onDiscard={() => queue.discardUnreadableEntry(key)} />
        </Card>
      ))}
    </Screen>
  );
}
