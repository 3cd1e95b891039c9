import { existsSync } from 'node:fs';

import { PREVIEW_DIRECTORY } from '../../scripts/environment';
import { exportProject } from '../../scripts/exportProject';
import { EXPORT_DIRECTORY } from './settings';

export default function exportPreview(): void {
  if (process.env.E2E_REUSE_EXPORT && existsSync(EXPORT_DIRECTORY)) return;
  // A relative API address makes one export valid for every E2E_PORT.
  exportProject(PREVIEW_DIRECTORY, '/', ['--output-dir', EXPORT_DIRECTORY]);
}
