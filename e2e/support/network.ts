import type { Page, Route } from '@playwright/test';
import path from 'node:path';

import type { ErrorResponse } from '../../frontend/src/services/api/generated';
import { EXPORT_DIRECTORY } from './settings';

/** Removes the interception. Held requests then go on to the server. */
export type Restore = () => Promise<void>;

/** A method and an exact path, such as `GET /shifts`. `*` matches one path segment. */
export type Endpoint = `${'GET' | 'POST' | 'PATCH'} /${string}`;

const PREVIEW_FILE_PATTERN = /^http:\/\/[^/]+\/($|_expo\/|assets\/)/;

function servePreviewFile(route: Route): Promise<void> {
  const { pathname } = new URL(route.request().url());
  const fileName = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
  return route.fulfill({ path: path.join(EXPORT_DIRECTORY, fileName) });
}

/** The app's own files stay available, as on a phone, so the page can be reloaded. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(PREVIEW_FILE_PATTERN, servePreviewFile);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.context().unroute(PREVIEW_FILE_PATTERN, servePreviewFile);
}

async function interceptRequests(
  page: Page,
  endpoint: Endpoint,
  handleRoute: (route: Route) => Promise<void>,
): Promise<Restore> {
  const pattern = new RegExp(`^${endpoint.replaceAll('*', '[^/]+')}$`);
  let isActive = true;
  await page.route('**/*', (route) => {
    const request = route.request();
    const isMatch = pattern.test(`${request.method()} ${new URL(request.url()).pathname}`);
    return isActive && isMatch ? handleRoute(route) : route.fallback();
  });
  return async () => {
    isActive = false;
  };
}

export async function holdRequests(page: Page, endpoint: Endpoint): Promise<Restore> {
  const heldRoutes: Route[] = [];
  const restore = await interceptRequests(page, endpoint, async (route) => {
    heldRoutes.push(route);
  });
  return async () => {
    await restore();
    await Promise.all(heldRoutes.map((route) => route.fallback()));
  };
}

export function failRequests(
  page: Page,
  endpoint: Endpoint,
  status = 500,
  code: ErrorResponse['code'] = 'internal_error',
): Promise<Restore> {
  const json: ErrorResponse = { code, detail: `Injected failure of ${endpoint}` };
  return interceptRequests(page, endpoint, (route) => route.fulfill({ status, json }));
}

/** The phone has a network, but the server does not answer. */
export function abortRequests(page: Page, endpoint: Endpoint): Promise<Restore> {
  return interceptRequests(page, endpoint, (route) => route.abort('connectionrefused'));
}
