export { expect } from '@playwright/test';

export * as api from '../../frontend/src/services/api/generated';
export { ApiUser } from './ApiUser';
export * from './closeShift';
export { createEmail, readSignInCode } from './devRoutes';
export { test } from './fixtures';
export { abortRequests, failRequests, goOffline, goOnline, holdRequests } from './network';
export { openTab } from './openTab';
export { createLongValueBusiness, scene, signInDemoUser } from './scenes';
export { VIEWPORTS } from './settings';
export { installPreviewCamera, installSheetCamera } from './sheetCamera';
export { getDateDaysAgo, getTimeHoursAgo } from './time';
export * from './shiftScreens';
