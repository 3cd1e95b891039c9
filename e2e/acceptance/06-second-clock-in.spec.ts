import { api, expect, getButton, holdRequests, test } from '../support';

test('check 6: a second clock-in is refused', async ({ owner, employee, openApp }) => {
  const firstPhone = await openApp(employee);
  const secondPhone = await openApp(employee);
  await expect(getButton(secondPhone, 'Clock in at Centrum')).toBeVisible();
  // Otherwise the second phone learns of the first clock-in by itself and hides its button.
  const restore = await holdRequests(secondPhone, 'GET /me');
  const firstClockIn = firstPhone.waitForResponse((response) => response.status() === 201);
  await getButton(firstPhone, 'Clock in at Centrum').click();
  await firstClockIn;

  await getButton(secondPhone, 'Clock in at Centrum').click();

  await expect(secondPhone.getByText('You already have an open shift')).toBeVisible();
  await restore();
  await expect(getButton(secondPhone, 'Close shift')).toBeVisible();
  expect((await api.listShifts({ client: owner.client })).data.items).toHaveLength(1);
});
