import { api, getTimeHoursAgo, type ApiUser } from '../support';

const FIGURES = { commission: '150', balance: '2,000' };
export const COUNT_OF_2510 = { ...FIGURES, banknotes: { 500: 4, 100: 5, 5: 1 }, coins: '5' };
export const COUNT_OF_2400 = { ...FIGURES, banknotes: { 200: 12 } };

/** Gives the till a float of 500 and clocks `employee` in 8 hours ago. */
export async function startShift(owner: ApiUser, employee: ApiUser): Promise<api.ShiftResponse> {
  await owner.createMovement({ amount_srd: '500', occurred_at: getTimeHoursAgo(9) });
  return employee.clockIn({ clock_in_at: getTimeHoursAgo(8) });
}

export async function listShifts(user: ApiUser): Promise<api.ShiftResponse[]> {
  return (await api.listShifts({ client: user.client })).data.items;
}
