import * as fc from 'fast-check';

import type { NewOperation, Operation } from '../../src/services/sync/operations';
import { findBlocker } from '../../src/services/sync/queueRules';
import type { SyncQueue } from '../../src/services/sync/SyncQueue';
import { buildMe, buildMember, FakeApiError, type Fault } from '../../../dev/fake-api';
import { InMemoryPhotoStore } from '../support/inMemoryAdapters';
import {
  buildBankDeposit,
  buildClockIn,
  buildClose,
  buildQueuedExpense,
  connectFakeApi,
  InMemoryStorage,
  loadQueue,
} from './fixtures';

const SCHEDULE_COUNT = 1000;
const SEED = 20270111;

const ACCOUNTS = ['a', 'b'].map((id) =>
  buildMe('employee', { email: `${id}@example.com`, member: buildMember({ id }) }),
);

const REFUSAL = new FakeApiError(422, 'shop_inactive');

const faultArbitrary = fc.oneof(
  { weight: 10, arbitrary: fc.constant(undefined) },
  { weight: 6, arbitrary: fc.constantFrom<Fault>('network_error', 'timeout', 'lost_response') },
  { weight: 2, arbitrary: fc.constant(new FakeApiError(500, 'internal_error')) },
  { weight: 1, arbitrary: fc.constant(REFUSAL) },
);

const ACTIONS = ['shift', 'expense', 'movement', 'sync', 'kill', 'signOut', 'storage'] as const;

type Step = { action: (typeof ACTIONS)[number]; tickCount: number };

/** `tickCount` microtasks run before the action, so that it can land anywhere inside a replay. */
const stepArbitrary = fc.record<Step>({
  action: fc.constantFrom(...ACTIONS, 'shift', 'shift'),
  tickCount: fc.nat(120),
});

/** After `process.isKilled`, no call to `target` takes effect or returns. */
function bindToProcess<Target extends object>(target: Target, process: { isKilled: boolean }) {
  return new Proxy(target, {
    get: (_, name) => {
      const method = Reflect.get(target, name) as (...parameters: unknown[]) => unknown;
      return (...parameters: unknown[]) =>
        process.isKilled ? new Promise(() => {}) : method.apply(target, parameters);
    },
  });
}

class Simulation {
  readonly api = connectFakeApi();
  readonly storage = new InMemoryStorage();
  readonly photoStore = new InMemoryPhotoStore();
  readonly acceptedOperations: { memberId: string; operation: NewOperation }[] = [];

  private accountIndex = 0;
  private process = { isKilled: false };
  private queue!: SyncQueue;
  private readonly openShiftIds: (string | null)[] = [null, null];

  async startSession(accountIndex: number): Promise<SyncQueue> {
    this.queue?.stop();
    this.accountIndex = accountIndex;
    const me = ACCOUNTS[accountIndex];
    this.queue = await loadQueue(
      bindToProcess(this.storage, this.process),
      bindToProcess(this.photoStore, this.process),
      { email: me.email, token: this.api.setAccount(me) },
    );
    void this.queue.sync();
    return this.queue;
  }

  async runStep({ action, tickCount }: Step): Promise<void> {
    for (let tick = 0; tick < tickCount; tick += 1) await Promise.resolve();
    const openShiftId = this.openShiftIds[this.accountIndex];

    if (action === 'shift') {
      const operation = openShiftId
        ? buildClose(openShiftId, await this.photoStore.savePhoto())
        : buildClockIn();
      if (await this.enqueueOperation(operation)) {
        this.openShiftIds[this.accountIndex] = openShiftId ? null : operation.request.client_id;
      }
    } else if (action === 'expense') {
      const fileName = tickCount % 2 ? await this.photoStore.savePhoto() : undefined;
      await this.enqueueOperation(buildQueuedExpense({}, fileName));
    } else if (action === 'movement') {
      await this.enqueueOperation(buildBankDeposit(openShiftId));
    } else if (action === 'sync') {
      void this.queue.sync();
    } else if (action === 'kill') {
      this.process.isKilled = true;
      this.process = { isKilled: false };
      await this.startSession(this.accountIndex);
    } else if (action === 'signOut') {
      await this.startSession(tickCount % 2);
    } else {
      this.storage.isFull = !this.storage.isFull;
    }
  }

  /** Signs each account in on a working network, and returns what stays in the queues. */
  async drainQueues(): Promise<Operation[]> {
    this.api.chooseFault = null;
    const remainingOperations: Operation[] = [];
    for (const accountIndex of ACCOUNTS.keys()) {
      const queue = await this.startSession(accountIndex);
      await queue.sync();
      remainingOperations.push(...queue.contents.getValue().operations);
    }
    return remainingOperations;
  }

  /** Returns the member and photo of each server record that `operation` created. */
  findRecords({ kind, request, shiftClientId }: NewOperation) {
    if (kind === 'clock_in' || kind === 'close') {
      return this.api.shifts
        .filter((shift) => shift.client_id === shiftClientId)
        .filter((shift) => kind === 'clock_in' || shift.counted_at)
        .map((shift) => ({ memberId: shift.member_id, photoId: shift.sheet_photo_id }));
    }
    return [...this.api.expenses, ...this.api.cashMovements]
      .filter((record) => record.client_id === request.client_id)
      .map((record) => ({
        memberId: record.created_by,
        photoId: 'receipt_photo_id' in record ? record.receipt_photo_id : null,
      }));
  }

  private async enqueueOperation(operation: NewOperation): Promise<boolean> {
    try {
      await this.queue.enqueueOperation(operation);
    } catch {
      return false;
    }
    const memberId = ACCOUNTS[this.accountIndex].member!.id;
    this.acceptedOperations.push({ memberId, operation });
    return true;
  }
}

async function checkSchedule(steps: Step[], faults: (Fault | undefined)[]): Promise<void> {
  const simulation = new Simulation();
  const { api, acceptedOperations, photoStore } = simulation;
  const remainingFaults = [...faults];
  api.chooseFault = () => remainingFaults.shift();

  await simulation.startSession(0);
  for (const step of steps) await simulation.runStep(step);
  const remainingOperations = await simulation.drainQueues();

  for (const { memberId, operation } of acceptedOperations) {
    const { photo, request } = operation;
    const queued = remainingOperations.find(({ id }) => id === request.client_id);
    if (queued) {
      expect((findBlocker(queued, remainingOperations) ?? queued).status).toBe('failed');
      if (photo) expect(photoStore.fileNames).toContain(photo.fileName);
    } else {
      const photoId = api.photos.find(({ client_id }) => client_id === photo?.clientId)?.photo_id;
      const expectedRecord = photo ? { memberId, photoId } : { memberId };
      expect(simulation.findRecords(operation)).toMatchObject([expectedRecord]);
    }
  }

  const clientIds = acceptedOperations.flatMap(({ operation }) => [
    operation.request.client_id,
    operation.photo?.clientId,
  ]);
  const records = [...api.shifts, ...api.expenses, ...api.cashMovements, ...api.photos];
  expect(records.filter(({ client_id }) => !clientIds.includes(client_id))).toEqual([]);
  if (!faults.includes(REFUSAL)) expect(remainingOperations).toEqual([]);
}

it('stores every accepted operation exactly once or keeps it visibly failed', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 3, maxLength: 14, size: 'max' }),
      fc.array(faultArbitrary, { maxLength: 20, size: 'max' }),
      checkSchedule,
    ),
    { numRuns: SCHEDULE_COUNT, seed: SEED },
  );
});
