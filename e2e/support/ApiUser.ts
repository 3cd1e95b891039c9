import { randomUUID } from 'node:crypto';

import { DENOMINATIONS } from '../../frontend/src/domain/shiftTotals';
import * as api from '../../frontend/src/services/api/generated';
import { createClient, type Client } from '../../frontend/src/services/api/generated/client';
import { createEmail, createHttpClient, createToken, fetchSamplePhoto } from './devRoutes';
import { getDateDaysAgo } from './time';

/** `counted_srd` is split into banknotes and coins. */
export type CloseFields = Partial<api.CloseShiftRequest> & { counted_srd?: string };

function splitIntoBanknotes(
  countedSrd: string,
): Pick<api.CloseShiftRequest, 'banknotes' | 'coins_srd'> {
  let remainingCents = Math.round(Number(countedSrd) * 100);
  const banknotes = DENOMINATIONS.map((denomination) => {
    const quantity = Math.floor(remainingCents / (denomination * 100));
    remainingCents -= quantity * denomination * 100;
    return { denomination, quantity };
  });
  return { banknotes, coins_srd: (remainingCents / 100).toFixed(2) };
}

/** A signed-in user. Pass `client` to any generated function that has no method here. */
export class ApiUser {
  private constructor(
    readonly email: string,
    readonly token: string,
    readonly client: Client,
    private me: api.MeResponse,
  ) {}

  /** Without `email`, a new user with no membership. */
  static async signIn(email = createEmail()): Promise<ApiUser> {
    const token = await createToken(email);
    const client = createClient({
      axios: createHttpClient(),
      headers: { Authorization: `Bearer ${token}` },
      throwOnError: true,
    });
    return new ApiUser(email, token, client, (await api.getMe({ client })).data);
  }

  /** Resolves to the owner. */
  static async createBusiness(fields: Partial<api.BusinessCreate> = {}): Promise<ApiUser> {
    const owner = await ApiUser.signIn();
    const body = { name: 'Palm Retail', shop_name: 'Centrum', display_name: 'Anand', ...fields };
    await api.createBusiness({ client: owner.client, body });
    owner.me = (await api.getMe({ client: owner.client })).data;
    return owner;
  }

  get member(): api.MemberResponse {
    if (!this.me.member) throw new Error(`email=${this.email} has no membership`);
    return this.me.member;
  }

  /** The first of the shops that the user had at sign-in: the default of every method. */
  get shop(): api.ShopResponse {
    if (!this.me.shops[0]) throw new Error(`email=${this.email} has no shop`);
    return this.me.shops[0];
  }

  async createShop(name: string): Promise<api.ShopResponse> {
    return (await api.createShop({ client: this.client, body: { name } })).data;
  }

  async inviteMember(fields: Partial<api.MemberCreate> = {}): Promise<api.MemberResponse> {
    const body: api.MemberCreate = {
      email: createEmail(),
      display_name: 'Priya',
      role: 'employee',
      hourly_wage_srd: '50.00',
      shop_ids: [this.shop.id],
      ...fields,
    };
    return (await api.inviteMember({ client: this.client, body })).data;
  }

  /** Invites a member and signs them in. */
  async addMember(fields: Partial<api.MemberCreate> = {}): Promise<ApiUser> {
    return ApiUser.signIn((await this.inviteMember(fields)).email);
  }

  async uploadPhoto(): Promise<string> {
    const body = { client_id: randomUUID(), file: await fetchSamplePhoto() };
    return (await api.uploadPhoto({ client: this.client, body })).data.photo_id;
  }

  async clockIn(fields: Partial<api.ClockInRequest> = {}): Promise<api.ShiftResponse> {
    const body = { client_id: randomUUID(), shop_id: this.shop.id, ...fields };
    return (await api.clockIn({ client: this.client, body })).data;
  }

  async closeShift(
    shift: api.ShiftResponse,
    { counted_srd = '0', ...fields }: CloseFields = {},
  ): Promise<api.ShiftResponse> {
    const body = {
      client_id: randomUUID(),
      shift_client_id: shift.client_id,
      commission_srd: '0',
      balance_srd: '0',
      sheet_photo_id: await this.uploadPhoto(),
      ...splitIntoBanknotes(counted_srd),
      ...fields,
    };
    return (await api.closeShift({ client: this.client, body })).data;
  }

  /** Clocks in and closes. */
  async workShift({
    shop_id = this.shop.id,
    clock_in_at,
    ...closeFields
  }: CloseFields &
    Omit<Partial<api.ClockInRequest>, 'client_id'> = {}): Promise<api.ShiftResponse> {
    return this.closeShift(await this.clockIn({ shop_id, clock_in_at }), closeFields);
  }

  async adjustShift(
    shift: api.ShiftResponse,
    fields: Partial<api.AdjustmentCreate>,
  ): Promise<api.ShiftDetailResponse> {
    const body = { client_id: randomUUID(), reason: 'Counted later in safe', ...fields };
    const path = { shift_id: shift.id };
    return (await api.createAdjustment({ client: this.client, path, body })).data;
  }

  async createMovement(
    fields: Partial<api.CashMovementCreate> = {},
  ): Promise<api.CashMovementResponse> {
    const body: api.CashMovementCreate = {
      client_id: randomUUID(),
      shop_id: this.shop.id,
      movement_type: 'cash_in',
      amount_srd: '500.00',
      ...fields,
    };
    return (await api.createCashMovement({ client: this.client, body })).data;
  }

  async createExpense(fields: Partial<api.ExpenseCreate> = {}): Promise<api.ExpenseResponse> {
    const body: api.ExpenseCreate = {
      client_id: randomUUID(),
      shop_id: this.shop.id,
      date: getDateDaysAgo(0),
      category: 'supplies',
      amount_srd: '300.00',
      ...fields,
    };
    return (await api.createExpense({ client: this.client, body })).data;
  }
}
