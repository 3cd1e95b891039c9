import { getAccountKey, StorageError } from '../../src/services/storage';
import type { NewOperation } from '../../src/services/sync/operations';
import type { SyncQueue } from '../../src/services/sync/SyncQueue';
import { buildMe, buildOpenShift, FakeApiError, type FakeApiServer } from '../../../dev/fake-api';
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

const ME = buildMe();
const MINUTE_MS = 60_000;

let api: FakeApiServer;
let storage: InMemoryStorage;
let photoStore: InMemoryPhotoStore;
let queue: SyncQueue;

async function startQueue(): Promise<void> {
  queue?.stop();
  queue = await loadQueue(storage, photoStore, { email: ME.email, token: api.setAccount(ME) });
}

async function enqueueAndSync(...operations: NewOperation[]): Promise<void> {
  for (const operation of operations) await queue.enqueueOperation(operation);
  await jest.advanceTimersByTimeAsync(0);
}

async function enqueueOffline(...operations: NewOperation[]): Promise<void> {
  api.setReachable(false);
  await enqueueAndSync(...operations);
  api.setReachable(true);
}

async function buildShift(): Promise<[NewOperation, NewOperation]> {
  const clockIn = buildClockIn();
  return [clockIn, buildClose(clockIn.request.client_id, await photoStore.savePhoto())];
}

function getOperations() {
  return queue.contents.getValue().operations;
}

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-11T08:00:00-03:00'));
  api = connectFakeApi();
  storage = new InMemoryStorage();
  photoStore = new InMemoryPhotoStore();
  await startQueue();
});

describe('enqueueing', () => {
  it('resolves without waiting for the server', async () => {
    api.respond('createExpense', () => new Promise(() => {}));
    await queue.enqueueOperation(buildQueuedExpense());
    expect(storage.values.size).toBe(1);
  });

  it('rejects and sends nothing when the storage is full', async () => {
    storage.isFull = true;
    await expect(queue.enqueueOperation(buildQueuedExpense())).rejects.toThrow(StorageError);
    expect(getOperations()).toEqual([]);
    expect(api.getRequests()).toEqual([]);
  });

  it('keeps one of each operation that is submitted twice at once', async () => {
    api.setReachable(false);
    const expense = buildQueuedExpense();
    const closes = [buildClose('shift-1', 'a.jpg'), buildClose('shift-1', 'a.jpg')];
    const operations = [expense, expense, buildClockIn(), buildClockIn(), ...closes];
    await Promise.all(operations.map((operation) => queue.enqueueOperation(operation)));
    expect(getOperations().map(({ kind }) => kind)).toEqual(['expense', 'clock_in', 'close']);
  });
});

describe('replay', () => {
  it('sends in order after a restart, each photo before its record', async () => {
    await enqueueOffline(...(await buildShift()), buildQueuedExpense(), ...(await buildShift()));
    const offlineRequestCount = api.getRequests().length;
    await startQueue();
    await queue.sync();

    const operationIds = api.getRequests().map(({ operationId }) => operationId);
    const shiftRequests = ['clockIn', 'uploadPhoto', 'closeShift'];
    expect(operationIds.slice(offlineRequestCount)).toEqual([
      ...shiftRequests,
      'createExpense',
      ...shiftRequests,
    ]);
  });

  it('stores one shift and one photo when the response to a close is lost', async () => {
    api.failNext('closeShift', 'lost_response');
    await enqueueAndSync(...(await buildShift()));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(api.shifts).toMatchObject([
      { status: 'closed', sheet_photo_id: api.photos[0].photo_id },
    ]);
    expect(api.getRequests('uploadPhoto')).toHaveLength(1);
    expect(getOperations()).toEqual([]);
  });

  it('keeps the photo until the server has the record', async () => {
    api.failNext('closeShift', 'timeout');
    await enqueueAndSync(...(await buildShift()));
    expect(photoStore.fileNames.size).toBe(1);

    await queue.sync();
    expect(photoStore.fileNames.size).toBe(0);
  });

  it('sends the time of the tap for a close that is replayed the next day', async () => {
    const clockIn = buildClockIn();
    await enqueueAndSync(clockIn);
    jest.setSystemTime(new Date('2027-01-11T16:00:00-03:00'));
    await enqueueOffline(buildClose(clockIn.request.client_id, await photoStore.savePhoto()));
    jest.setSystemTime(new Date('2027-01-12T09:00:00-03:00'));
    await startQueue();
    await queue.sync();

    expect(api.shifts).toMatchObject([{ hours: '8.00', sheet_photo_id: expect.any(String) }]);
    expect(api.getRequests('closeShift')[0].headers['X-Device-Time']).toBe(
      '2027-01-12T12:00:00.000Z',
    );
  });

  it('drains by itself after the server was down for 10 minutes', async () => {
    api.chooseFault = () => new FakeApiError(503, 'database_unavailable');
    await enqueueAndSync(buildQueuedExpense());
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(getOperations()).toMatchObject([
      { status: 'pending', lastError: 'database_unavailable' },
    ]);
    expect(getOperations()[0].attemptCount).toBeLessThan(30);

    api.setReachable(true);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(api.expenses).toHaveLength(1);
  });

  it('waits for Retry-After after a 429', async () => {
    api.failNext('createExpense', new FakeApiError(429, 'rate_limited', { 'retry-after': '300' }));
    await enqueueAndSync(buildQueuedExpense());
    await jest.advanceTimersByTimeAsync(299_000);
    expect(api.expenses).toHaveLength(0);

    await jest.advanceTimersByTimeAsync(1000);
    expect(api.expenses).toHaveLength(1);
  });

  it('keeps the operation when a 200 response is not JSON', async () => {
    api.respond('createExpense', '<html>Wi-Fi login</html>' as never);
    await enqueueAndSync(buildQueuedExpense());
    expect(getOperations()).toMatchObject([{ status: 'pending', attemptCount: 1 }]);
  });

  it('drains while the storage is full', async () => {
    await enqueueOffline(...(await buildShift()));
    storage.isFull = true;
    await queue.sync();
    expect(api.shifts).toMatchObject([{ status: 'closed' }]);
    expect(storage.values.size).toBe(0);
  });
});

describe('refusals', () => {
  async function refuseQueuedClockIn(): Promise<string> {
    const [clockIn, close] = await buildShift();
    const clockInId = clockIn.request.client_id;
    await enqueueOffline(clockIn, buildBankDeposit(clockInId), close, buildQueuedExpense());
    api.failNext('clockIn', new FakeApiError(422, 'shop_not_assigned'));
    await queue.sync();
    return clockInId;
  }

  it('holds the close and movement of a refused clock-in, and sends the expense', async () => {
    await refuseQueuedClockIn();
    expect(api.expenses).toHaveLength(1);
    expect(getOperations()).toMatchObject([
      { kind: 'clock_in', status: 'failed', lastError: 'shop_not_assigned' },
      { kind: 'cash_movement', status: 'pending', attemptCount: 0 },
      { kind: 'close', status: 'pending', attemptCount: 0 },
    ]);
  });

  it('does not resend a refused operation after a restart', async () => {
    await refuseQueuedClockIn();
    await startQueue();
    await queue.sync();
    expect(api.shifts).toEqual([]);
  });

  it('sends the whole shift when the user retries its clock-in', async () => {
    await queue.retryOperation(await refuseQueuedClockIn());
    expect(getOperations()).toEqual([]);
    expect(api.shifts).toMatchObject([{ status: 'closed' }]);
  });

  it('keeps the count when its clock-in is discarded', async () => {
    await queue.removeOperation(await refuseQueuedClockIn());
    await queue.sync();
    expect(getOperations()).toMatchObject([{ kind: 'close', status: 'failed' }]);
    expect(photoStore.fileNames.size).toBe(1);
  });

  it('leaves nothing queued when an online clock-in conflicts', async () => {
    api.shifts = [buildOpenShift()];
    await enqueueAndSync(buildClockIn());
    expect(storage.values.size).toBe(0);
    expect(queue.lastEvent.getValue()?.type).toBe('clock_in_conflict');
  });

  it('retries a queued clock-in that conflicts on a later sync', async () => {
    api.shifts = [buildOpenShift()];
    await enqueueOffline(buildClockIn());
    await queue.sync();
    expect(getOperations()).toMatchObject([{ status: 'failed', lastError: 'open_shift_exists' }]);

    api.shifts[0].status = 'closed';
    await queue.sync();
    expect(api.shifts).toHaveLength(2);
  });

  it('sends an overlong close and the next clock-in after a force-close', async () => {
    const [clockIn, close] = await buildShift();
    api.chooseFault = ({ operationId }) =>
      operationId === 'closeShift' ? new FakeApiError(422, 'shift_too_long') : undefined;
    await enqueueAndSync(clockIn, close);
    await enqueueAndSync(buildClockIn());
    expect(getOperations().map(({ status }) => status)).toEqual(['failed', 'failed']);

    api.chooseFault = null;
    Object.assign(api.shifts[0], { status: 'closed', force_closed: true });
    await queue.sync();
    expect(api.shifts).toMatchObject([
      { status: 'open' },
      { force_closed: true, counted_cash_srd: '2510.00', sheet_photo_id: expect.any(String) },
    ]);
  });

  it('sends the close when a clock-in that the server holds is refused with 403', async () => {
    const [clockIn, close] = await buildShift();
    api.failNext('clockIn', 'lost_response');
    await enqueueAndSync(clockIn);
    api.failNext('clockIn', new FakeApiError(403, 'forbidden'));
    await enqueueAndSync(close);
    expect(api.shifts).toMatchObject([{ status: 'closed' }]);
  });

  it('fails a close whose photo file is missing, without holding up the rest', async () => {
    await enqueueAndSync(buildClose('shift-1', 'missing.jpg'), buildQueuedExpense());
    expect(getOperations()).toMatchObject([{ status: 'failed', lastError: 'photo_missing' }]);
    expect(api.expenses).toHaveLength(1);
  });
});

describe('unreadable entries', () => {
  it.each([
    ['truncated JSON', '{"version":1,"operation":{"id"'],
    ['a newer format version', '{"version":2,"operation":{}}'],
    ['missing fields', '{"version":1,"operation":{"id":"a"}}'],
  ])('keeps and reports an entry with %s', async (_description, text) => {
    const key = getAccountKey(ME.email, 'queue:a');
    await storage.setItem(key, text);
    await startQueue();
    await enqueueAndSync(buildQueuedExpense());

    expect(queue.contents.getValue()).toEqual({
      operations: [],
      unreadableEntries: [{ key, text }],
    });
    expect(storage.values.get(key)).toBe(text);
  });
});
