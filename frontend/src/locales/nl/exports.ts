import type { exportFiles as english } from '../en/exports';

export const exportFiles: typeof english = {
  title: 'Exporteren',
  description: 'Werkmap, foto’s en urenstaten',
  bookkeeping: 'Voor de boekhouder',
  workbook: 'Werkmap (Excel)',
  workbookDescription: 'Totalen, shifts, uitgaven, kasboekingen en uren',
  photos: 'Foto’s (ZIP)',
  photosDescription: 'Commissiestaten en bonnen. Groot: gebruik wifi.',
  timesheet: 'Urenstaat',
  timesheets: 'Urenstaten',
  ownTimesheet: 'Mijn urenstaat',
  timesheetDescription: 'Een PDF met uw shifts en uren, klaar om te tekenen',
  preparing: 'Bestand wordt gemaakt…',
  downloading: 'Downloaden… {{kilobytes}} kB',
};
