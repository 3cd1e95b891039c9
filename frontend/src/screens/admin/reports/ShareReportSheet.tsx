import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ButtonRow, Card, showToast, Text } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useMe';
import type { ReportResponse } from '../../../services/api';
import { buildReportText } from './reportText';

interface ShareReportSheetProps {
  report: ReportResponse;
  shopId: string | null;
  onDismiss(): void;
}

export function ShareReportSheet({ report, shopId, onDismiss }: ShareReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { shareSheet } = useAdapters();
  const { business, shops } = useSession();
  const shopLabel = shops.find((shop) => shop.id === shopId)?.name ?? t('common.allShops');
  const text = buildReportText(report, { businessName: business.name, shopLabel, t, format });

  async function copyText(): Promise<void> {
    await Clipboard.setStringAsync(text);
    showToast(t('reports.share.copied'));
    onDismiss();
  }

  async function shareText(): Promise<void> {
    await shareSheet.shareText(text);
    onDismiss();
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="outlined"
        icon="content-copy"
        label={t('common.actions.copy')}
        onPress={() => void copyText()}
      />
      <Button
        icon="share-variant-outline"
        label={t('common.actions.share')}
        onPress={() => void shareText()}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet title={t('reports.share.title')} footer={footer} onDismiss={onDismiss}>
      <Card tone="info">
        <Text variant="label" color="onPrimaryContainer">
          {text.replace(/^\*(.*)\*$/gm, '$1')}
        </Text>
      </Card>
    </BottomSheet>
  );
}
