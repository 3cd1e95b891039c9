import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from 'react-native-paper';

import {
  Button,
  Card,
  Column,
  FigureRow,
  IconCircle,
  Notice,
  Row,
  SyncBadge,
  Text,
  type IconName,
} from '../../components';
import { useErrorCodeMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import type { Operation, OperationKind } from '../../services/sync/operations';
import { isSentAutomatically, needsNewPhoto } from '../../services/sync/queueRules';
import type { SyncActivity } from '../../services/sync/SyncQueue';
import { spacing } from '../../theme';
import { describeOperation, formatOperationAsText } from './describeOperation';
import { EntryActions } from './EntryActions';

const KIND_ICONS: Record<OperationKind, IconName> = {
  clock_in: 'login',
  close: 'cash-check',
  expense: 'receipt-text-outline',
  cash_movement: 'swap-vertical',
};

interface OperationStatusProps {
  operation: Operation;
  /** Null unless this operation is being sent. */
  activity: SyncActivity | null;
  isBlocked: boolean;
}

interface OperationCardProps extends OperationStatusProps {
  senderName: string;
  onRetry(): void;
  onRetakePhoto(): void;
  onDiscard(): Promise<void>;
}

function OperationStatus({ operation, activity, isBlocked }: OperationStatusProps): ReactNode {
  const { t } = useTranslation();
  const getCodeMessage = useErrorCodeMessage();
  const { status, lastError, attemptCount } = operation;
  const attempts = t('sync.attempts', { count: attemptCount });

  if (status === 'failed') {
    return (
      <Column gap={spacing.sm}>
        <Notice tone="error" message={getCodeMessage(lastError ?? 'unknown')} />
        <Text variant="caption">
          {isSentAutomatically(operation)
            ? `${attempts} ${t('sync.sentAfterForceClose')}`
            : attempts}
        </Text>
      </Column>
    );
  }
  if (activity?.uploadFraction) {
    const label = t('sync.uploading', { percentage: Math.round(activity.uploadFraction * 100) });
    return (
      <Column gap={spacing.xs}>
        <Text variant="caption">{label}</Text>
        <Column>
          <ProgressBar progress={activity.uploadFraction} accessibilityLabel={label} />
        </Column>
      </Column>
    );
  }
  if (activity) return <Text variant="caption">{t('sync.sending')}</Text>;
  if (isBlocked) return <Text variant="caption">{t('sync.waitingForClockIn')}</Text>;
  if (!lastError) return <Text variant="caption">{t('sync.waitingForTurn')}</Text>;

  const isConnectionFailure = lastError === 'offline' || lastError === 'timeout';
  const reason = t(isConnectionFailure ? 'sync.waitingForConnection' : 'sync.waitingForServer');
  return <Text variant="caption">{`${reason} ${attempts}`}</Text>;
}

export function OperationCard(props: OperationCardProps): ReactNode {
  const { operation, activity, senderName, onRetry, onRetakePhoto, onDiscard } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { title, occurredAt, keyFigures } = describeOperation(operation, t, format);

  return (
    <Card>
      <Row align="flex-start">
        <IconCircle icon={KIND_ICONS[operation.kind]} />
        <Column fill>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption">{`${operation.shopName} · ${format.formatDateTime(occurredAt)}`}</Text>
        </Column>
      </Row>
      {keyFigures.map((figure) => (
        <FigureRow key={figure.label} {...figure} />
      ))}
      <Row>
        <SyncBadge status={operation.status} />
      </Row>
      <OperationStatus operation={operation} activity={activity} isBlocked={props.isBlocked} />
      {needsNewPhoto(operation) && (
        <Button
          icon="camera-retake-outline"
          label={t('sync.newPhoto.title')}
          onPress={onRetakePhoto}
        />
      )}
      {operation.status === 'failed' && !needsNewPhoto(operation) && (
        <Button
          variant="outlined"
          icon="refresh"
          label={t('common.actions.retry')}
          onPress={onRetry}
        />
      )}
      <EntryActions
        shareableText={formatOperationAsText(operation, senderName, t, format)}
        discardMessage={
          operation.kind === 'clock_in' ? t('sync.discard.clockInMessage') : undefined
        }
        onDiscard={onDiscard}
      />
    </Card>
  );
}
