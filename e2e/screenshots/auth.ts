import {
  abortRequests,
  ApiUser,
  createEmail,
  expect,
  failRequests,
  holdRequests,
  readSignInCode,
  scene,
} from '../support';

scene('sign-in', async ({ openApp, capture, t }) => {
  const email = createEmail();
  const page = await openApp();
  const sendButton = page.getByRole('button', { name: t('auth.signIn.submit') });
  await expect(sendButton).toBeVisible();
  await capture(page, 'sign-in');

  await page.getByLabel(t('common.fields.email')).fill(email);
  const restore = await abortRequests(page, 'POST /auth/code');
  await sendButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-unreachable');

  await restore();
  await sendButton.click();
  const codeField = page.getByLabel(t('auth.verify.code'));
  await expect(codeField).toBeAttached();
  await capture(page, 'sign-in-code');

  const code = await readSignInCode(email);
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await capture(page, 'sign-in-wrong-code');
});

scene('create business', async ({ openApp, capture, t }) => {
  const page = await openApp(await ApiUser.signIn());
  await expect(page.getByText(t('auth.createBusiness.title'))).toBeVisible();
  await capture(page, 'create-business');
  await capture(page, 'create-business-end', { isScrolledToEnd: true });
});

scene('account first load', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner, { beforeLoad: (page) => holdRequests(page, 'GET /me') });
  await expect(page.getByText(t('auth.tagline'))).toBeVisible();
  await capture(page, 'account-loading');
});

scene('account error', async ({ owner, openApp, capture, t }) => {
  const page = await openApp(owner, { beforeLoad: (page) => failRequests(page, 'GET /me') });
  await expect(page.getByText(t('common.states.errorTitle'))).toBeVisible();
  await capture(page, 'account-error');
});
