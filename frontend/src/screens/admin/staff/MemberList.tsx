import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CollapsibleHeader, EmptyState, PagedList, RowGroup, SearchBox } from '../../../components';
import { useSession } from '../../../hooks/useMe';
import { useSortedMembers } from '../../../hooks/useMembers';
import type { MemberResponse, MemberStatus } from '../../../services/api';
import { MemberRow } from './MemberRow';

const MIN_SEARCHABLE_MEMBER_COUNT = 6;

/** Ignores letter case and accents, so that "zoe" finds "Zoë". */
function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

export function MemberList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { query, members } = useSortedMembers();
  const [searchText, setSearchText] = useState('');
  const [showsDeactivated, setShowsDeactivated] = useState(false);

  const searchTerm = normalizeForSearch(searchText);
  const matches = members.filter(
    (member) =>
      !searchTerm ||
      normalizeForSearch(`${member.display_name} ${member.email}`).includes(searchTerm),
  );
  const filterByStatus = (status: MemberStatus): MemberResponse[] =>
    matches.filter((member) => member.status === status);
  const deactivatedMembers = filterByStatus('deactivated');
  const renderRow = (member: MemberResponse): ReactNode => (
    <MemberRow key={member.id} member={member} session={session} />
  );

  const footer = (
    <>
      {members.length === 1 && (
        <EmptyState
          icon="account-plus-outline"
          title={t('staff.emptyTitle')}
          message={t('staff.emptyMessage')}
        />
      )}
      {!searchTerm && deactivatedMembers.length > 0 && (
        <>
          <CollapsibleHeader
            title={`${t('common.memberStatuses.deactivated')} (${deactivatedMembers.length})`}
            expanded={showsDeactivated}
            onToggle={() => setShowsDeactivated(!showsDeactivated)}
          />
          {showsDeactivated && <RowGroup>{deactivatedMembers.map(renderRow)}</RowGroup>}
        </>
      )}
    </>
  );

  return (
    <PagedList
      query={query}
      items={[
        ...filterByStatus('active'),
        ...filterByStatus('invited'),
        ...(searchTerm ? deactivatedMembers : []),
      ]}
      getKey={(member) => member.id}
      getSectionKey={(member) => member.status}
      getSectionTitle={(member) => t(`common.memberStatuses.${member.status}`)}
      getSectionDetail={(member) => (member.status === 'active' ? t('staff.perHour') : undefined)}
      renderItem={renderRow}
      hasFab
      header={
        <>
          {header}
          {members.length >= MIN_SEARCHABLE_MEMBER_COUNT && (
            <SearchBox label={t('staff.search')} value={searchText} onChange={setSearchText} />
          )}
        </>
      }
      footer={footer}
      empty={
        <EmptyState
          icon="account-search-outline"
          title={t('staff.noMatchTitle')}
          message={t('staff.noMatchMessage')}
        />
      }
    />
  );
}
