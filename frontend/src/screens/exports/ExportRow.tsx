import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button, Icon, LinkButton, ListRow, Notice } from '../../components';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFileExport, type DownloadProgress } from '../../hooks/useFileExport';
import type { ExportRequest } from '../../services/api/exportFiles';
import { spacing } from '../../theme';

interface ExportRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  request: ExportRequest;
}

const BYTES_PER_KILOBYTE = 1000;

function getFraction(progress: DownloadProgress | null): number | undefined {
  return progress?.totalBytes ? progress.receivedBytes / progress.totalBytes : undefined;
}

/** A tap downloads the file and opens the share sheet. */
export function ExportRow({ title, subtitle, leading, request }: ExportRowProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { state, startExport, cancelExport } = useFileExport(request);

  if (state.status === 'running') {
    const fraction = getFraction(state.progress);
    const progressText = state.progress
      ? t('exports.downloading', {
          kilobytes: Math.round(state.progress.receivedBytes / BYTES_PER_KILOBYTE),
        })
      : t('exports.preparing');
    return (
      <View>
        <ListRow
          leading={leading}
          title={title}
          subtitle={progressText}
          action={<LinkButton label={t('common.actions.cancel')} onPress={cancelExport} />}
        />
        <View style={styles.status}>
          <ProgressBar
            aria-label={progressText}
            progress={fraction}
            indeterminate={fraction === undefined}
          />
        </View>
      </View>
    );
  }

  return (
    <View>
      <ListRow
        leading={leading}
        title={title}
        subtitle={subtitle}
        trailing={<Icon name="share-variant-outline" color="primary" />}
        onPress={() => void startExport()}
      />
      {state.status === 'failed' && (
        <View style={styles.status}>
          <Notice tone="warning" message={getErrorMessage(state.error)} />
          <Button
            variant="outlined"
            icon="refresh"
            label={t('common.actions.retry')}
            onPress={() => void startExport()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
