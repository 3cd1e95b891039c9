import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  IconCircle,
  QueryState,
  RowGroup,
  SectionHeader,
  Skeleton,
  Text,
} from '../../components';
import type { DateRange } from '../../domain/periods';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useMe';
import { useStaffReport } from '../../hooks/useReports';
import { OpenShiftsNotice } from '../admin/staffReport/OpenShiftsNotice';
import { ExportRow } from './ExportRow';

interface ExportSelection {
  range: DateRange;
  shopId: string | null;
}

export function OwnTimesheetExport(selection: ExportSelection): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const fileTitle = `${t('exports.timesheet')} ${member.display_name}`;
  return (
    <RowGroup>
      <ExportRow
        leading={<IconCircle icon="file-document-outline" />}
        title={t('exports.timesheet')}
        subtitle={t('exports.timesheetDescription')}
        request={{ ...selection, kind: 'timesheet', fileTitle }}
      />
    </RowGroup>
  );
}

export function BusinessExports(selection: ExportSelection): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatHours } = useFormat();
  const { business } = useSession();
  const staffReport = useStaffReport(selection.range, selection.shopId);
  return (
    <>
      <OpenShiftsNotice {...selection} />
      <SectionHeader title={t('exports.bookkeeping')} />
      <RowGroup>
        <ExportRow
          leading={<IconCircle icon="file-table-outline" />}
          title={t('exports.workbook')}
          subtitle={t('exports.workbookDescription')}
          request={{ ...selection, kind: 'workbook', fileTitle: business.name }}
        />
        <ExportRow
          leading={<IconCircle icon="folder-image" />}
          title={t('exports.photos')}
          subtitle={t('exports.photosDescription')}
          request={{ ...selection, kind: 'photos', fileTitle: business.name }}
        />
      </RowGroup>
      <SectionHeader title={t('exports.timesheets')} detail="PDF" />
      <QueryState query={staffReport} skeleton={<Skeleton count={3} />} inCard>
        {({ members }) =>
          members.length === 0 ? (
            <Card>
              <Text color="onSurfaceVariant">{t('reports.staff.emptyMessage')}</Text>
            </Card>
          ) : (
            <RowGroup>
              {members.map(({ member_id, member_name, totals }) => (
                <ExportRow
                  key={member_id}
                  leading={<Avatar name={member_name} />}
                  title={member_name}
                  subtitle={`${formatHours(totals.hours)} · ${formatAmount(totals.labor_cost_srd, { currency: true })}`}
                  request={{
                    ...selection,
                    kind: 'timesheet',
                    memberId: member_id,
                    fileTitle: `${t('exports.timesheet')} ${member_name}`,
                  }}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
    </>
  );
}
