import path from 'node:path';

import { PREVIEW_DIRECTORY } from '../../scripts/environment';

export const PORT = Number(process.env.E2E_PORT ?? 8100);

/** One origin serves the API and the preview. */
export const BASE_URL = `http://127.0.0.1:${PORT}`;

export const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  regular: { width: 390, height: 844 },
};
