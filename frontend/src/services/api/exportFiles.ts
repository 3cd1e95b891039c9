import type { Language } from '../../domain/language';
import type { DateRange } from '../../domain/periods';
import type { FileDownload } from '../device/adapters';
import type { ExportPhotosData, ExportTimesheetData, ExportWorkbookData } from './generated';
import { client } from './generated/client.gen';

export type ExportKind = 'workbook' | 'timesheet' | 'photos';

export interface ExportRequest {
  kind: ExportKind;
  range: DateRange;
  shopId: string | null;
  memberId?: string;
  /** The start of the file name. The date range and the extension follow it. */
  fileTitle: string;
}

interface ExportFormat {
  url: (ExportWorkbookData | ExportTimesheetData | ExportPhotosData)['url'];
  extension: string;
  mimeType: string;
}

const EXPORT_FORMATS: Record<ExportKind, ExportFormat> = {
  workbook: {
    url: '/exports/workbook',
    extension: 'xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  timesheet: { url: '/exports/timesheet', extension: 'pdf', mimeType: 'application/pdf' },
  photos: { url: '/exports/photos', extension: 'zip', mimeType: 'application/zip' },
};

export function describeExportFile(
  { kind, range, shopId, memberId, fileTitle }: ExportRequest,
  language: Language,
): Pick<FileDownload, 'url' | 'fileName' | 'mimeType'> {
  const { url, extension, mimeType } = EXPORT_FORMATS[kind];
  const query: ExportTimesheetData['query'] = {
    start_date: range.startDate,
    end_date: range.endDate,
    shop_id: shopId,
    member_id: memberId,
    language,
  };
  // A member's name can hold characters that a file name or a file URI cannot.
  const safeTitle = fileTitle.replace(/[\s/\\:*?"<>|#%[\]{}^`]+/g, '-');
  const fileName = `${safeTitle}_${range.startDate}_${range.endDate}.${extension}`;
  return { url: client.buildUrl({ url, query }), fileName, mimeType };
}
