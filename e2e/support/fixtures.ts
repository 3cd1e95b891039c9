import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '../../frontend/src/domain/language';
import { i18n } from '../../frontend/src/locales/i18n';
import { ApiUser } from './ApiUser';
import { emulateFontScale } from './fontScale';
import { BASE_URL } from './settings';
import { waitUntilDayHasTimeLeft } from './time';

const LOCALES: Record<Language, string> = { en: 'en-US', nl: 'nl-NL' };

/** A page that was reloaded offline needs local-network-access to open its WebSocket again. */
const PERMISSIONS = ['clipboard-read', 'clipboard-write', 'local-network-access'];

export type AppOptions = Pick<BrowserContextOptions, 'colorScheme' | 'viewport' | 'timezoneId'> & {
  language?: Language;
  isCameraAllowed?: boolean;
  /** Runs before the app loads: use it to intercept first requests or install a clock. */
  beforeLoad?: (page: Page) => Promise<unknown>;
};

export type PhoneSettings = { language: Language; fontScale: number };

type Fixtures = PhoneSettings & {
  /** Keeps a test within one day in Suriname. */
  singleDay: void;
  /** Translates a key into the test's language. */
  t: TFunction;
  /** Each call is another phone. Without `user` the app is signed out. */
  openApp: (user?: ApiUser, options?: AppOptions) => Promise<Page>;
  /** Anand, the owner of a new business with the shop Centrum. */
  owner: ApiUser;
  /** Carmen, manager of Centrum. */
  manager: ApiUser;
  /** Priya, employee of Centrum at SRD 50 an hour. */
  employee: ApiUser;
};

function createStorageState(user: ApiUser): BrowserContextOptions['storageState'] {
  const localStorage = [
    { name: 'kasklaar-preview.token', value: user.token },
    { name: 'kasklaar:account-email', value: user.email },
  ];
  return { cookies: [], origins: [{ origin: BASE_URL, localStorage }] };
}

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],

  fontScale: [1, { option: true }],

  singleDay: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide, { timeout }) => provide(await waitUntilDayHasTimeLeft(timeout)),
    { auto: true, timeout: 0 },
  ],

  t: ({ language }, provide) => provide(i18n.getFixedT(language)),

  openApp: async ({ browser, language: defaultLanguage, fontScale }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (user, options = {}) => {
      const { language = defaultLanguage, isCameraAllowed = true, beforeLoad, ...rest } = options;
      const context = await browser.newContext({
        locale: LOCALES[language],
        permissions: isCameraAllowed ? [...PERMISSIONS, 'camera'] : PERMISSIONS,
        storageState: user && createStorageState(user),
        ...rest,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      if (fontScale !== 1) await emulateFontScale(page, fontScale);
      await beforeLoad?.(page);
      await page.goto('/');
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  // Playwright requires a destructuring pattern as the first parameter.
  // eslint-disable-next-line no-empty-pattern
  owner: async ({}, provide) => provide(await ApiUser.createBusiness()),

  manager: async ({ owner }, provide) =>
    provide(await owner.addMember({ role: 'manager', display_name: 'Carmen' })),

  employee: async ({ owner }, provide) => provide(await owner.addMember()),
});
