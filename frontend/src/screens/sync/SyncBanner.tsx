import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useSyncQueue } from '../../hooks/useSyncQueue';

/** Shows the most urgent of: refused work, no connection, and work that is waiting. */
export function SyncBanner({ inline }: { inline?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connectivity = useConnectivity();
  const { operations, unreadableEntries } = useSyncQueue();

  const count = operations.length;
  const failedCount =
    operations.filter(({ status }) => status === 'failed').length + unreadableEntries.length;
  const queueLink = {
    value: t('sync.banner.view'),
    onPress: () => navigation.navigate('SyncQueue'),
  };

  if (failedCount > 0) {
    const message = t('sync.banner.failed', { count: failedCount });
    return (
      <Notice banner={!inline} tone="error" icon="cloud-alert" message={message} {...queueLink} />
    );
  }
  if (connectivity !== 'online') {
    return (
      <Notice
        banner={!inline}
        tone="warning"
        icon={connectivity === 'offline' ? 'wifi-off' : 'cloud-off-outline'}
        message={t(`sync.banner.${connectivity}`, { count })}
        {...(count > 0 && queueLink)}
      />
    );
  }
  // A first attempt takes a moment, and a banner for it would make the screen jump.
  if (!operations.some(({ attemptCount }) => attemptCount > 0)) return null;
  return (
    <Notice
      banner={!inline}
      tone="warning"
      icon="cloud-upload-outline"
      message={t('sync.banner.waiting', { count })}
      {...queueLink}
    />
  );
}
