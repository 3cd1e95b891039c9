import { abortRequests, api, expect, test } from './support';
import { buildShiftOperations, restartWithQueue } from './support/storedQueue';

const STORED_SHIFT = {
  hours: '8.00',
  opening_float_srd: '500.00',
  difference_srd: '-100.00',
  sheet_photo_id: expect.any(String),
};

test('stores one shift when the response to its close is lost', async ({ employee, openApp }) => {
  const page = await openApp(employee);
  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
  await page.route(
    '**/shifts/close',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await restartWithQueue(page, employee, buildShiftOperations(employee));

  await expect(page.getByText('Everything has been sent')).toBeVisible();
  const { data } = await api.listShifts({ client: employee.client });
  expect(data.items).toMatchObject([STORED_SHIFT]);
});

test('sends the count of a member who was deactivated meanwhile', async ({
  owner,
  employee,
  openApp,
}) => {
  const page = await openApp(employee);
  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
  const restore = await abortRequests(page, 'POST /media');
  await restartWithQueue(page, employee, buildShiftOperations(employee));
  await expect(page.getByText(/^(.*\. )?1 item is /)).toBeVisible();

  await restore();
  await api.updateMember({
    client: owner.client,
    path: { member_id: employee.member.id },
    body: { status: 'deactivated' },
  });

  await expect(page.getByText('You no longer have access')).toBeVisible();
  const { data } = await api.listShifts({ client: owner.client });
  expect(data.items).toMatchObject([STORED_SHIFT]);
});
