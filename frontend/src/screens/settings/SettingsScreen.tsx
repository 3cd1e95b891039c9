import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  IconCircle,
  ListRow,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { useSession } from '../../hooks/useMe';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import type { RootScreenProps } from '../../navigation/types';
import { BusinessSection } from './BusinessSection';
import { LeaveBusinessControl } from './LeaveBusinessControl';
import { PreferencesSection } from './PreferencesSection';
import { SignOutControl } from './SignOutControl';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { email, member, business, role } = useSession();
  const operationCount = useSyncQueue().operations.length;
  const hasUnsentWork = operationCount > 0;
  const isAdmin = role !== 'employee';

  return (
    <Screen title={t('settings.title')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={member.display_name} />}
          title={member.display_name}
          subtitle={`${email}\n${t(`common.roles.${role}`)} · ${business.name}`}
          chevron={isAdmin}
          onPress={
            isAdmin ? () => navigation.navigate('MemberForm', { memberId: member.id }) : undefined
          }
        />
      </RowGroup>
      <PreferencesSection />
      {role === 'owner' && <BusinessSection />}
      <SectionHeader title={t('settings.records')} />
      <RowGroup>
        <ListRow
          leading={
            hasUnsentWork ? (
              <IconCircle icon="cloud-upload-outline" tone="warning" />
            ) : (
              <IconCircle icon="cloud-check-outline" />
            )
          }
          title={t('sync.title')}
          subtitle={
            hasUnsentWork
              ? t('sync.banner.waiting', { count: operationCount })
              : t('sync.emptyTitle')
          }
          chevron
          onPress={() => navigation.navigate('SyncQueue')}
        />
        {isAdmin && (
          <ListRow
            leading={<IconCircle icon="clipboard-text-clock-outline" />}
            title={t('settings.auditLog.title')}
            subtitle={t('settings.auditLog.summary')}
            chevron
            onPress={() => navigation.navigate('AuditLog')}
          />
        )}
      </RowGroup>
      <SignOutControl variant="outlined" />
      <LeaveBusinessControl />
      <Text variant="caption" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
