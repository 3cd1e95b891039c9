import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Runs the upload through axios and React Native's own FormData, XMLHttpRequest and
// RCTNetworking, and inspects what reaches the native networking module.

jest.mock('expo-file-system', () => {
  class FakeFile {
    readonly uri: string;
    readonly exists = true;
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`;
    }
  }
  return { File: FakeFile, Directory: FakeFile, Paths: { document: { uri: 'file:///documents' } } };
});

const sendRequest = jest.fn();
NativeModules.Networking = { ...NativeModules.Networking, sendRequest, abortRequest: jest.fn() };

const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(NativeFormData);
Object.assign(globalThis, {
  FormData: NativeFormData,
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
});

// axios detects XMLHttpRequest when it is loaded.
const { getErrorCode } = jest.requireActual('../../src/services/api/errors');
const { setApiUrl } = jest.requireActual('../../src/services/api/httpClient');
const { uploadStoredPhoto } = jest.requireActual('../../src/services/api/photos');
const { photoStore } = jest.requireActual('../../src/services/device/photoStore');

const IOS_REQUEST_ID = 1;

async function startUpload() {
  const onProgress = jest.fn();
  const options = { photoStore, fileName: 'a.jpg', clientId: 'c1', token: 't1', onProgress };
  const outcome = uploadStoredPhoto(options).catch(getErrorCode);
  await jest.advanceTimersByTimeAsync(0);

  const call = sendRequest.mock.lastCall;
  if (Platform.OS === 'ios') call[1](IOS_REQUEST_ID);
  const { requestId, headers, data, timeout } =
    Platform.OS === 'ios'
      ? { ...call[0], requestId: IOS_REQUEST_ID }
      : {
          requestId: call[2],
          headers: Object.fromEntries(call[3]),
          data: call[4],
          timeout: call[7],
        };
  const emit = (name: string, ...values: unknown[]) =>
    DeviceEventEmitter.emit(name, [requestId, ...values]);
  return { outcome, onProgress, headers, parts: data.formData, timeout, emit };
}

beforeEach(() => {
  setApiUrl('https://api.example.com');
});

it('sends the photo as a file part that the native module streams from its URI', async () => {
  const { parts } = await startUpload();
  expect(parts).toMatchObject([
    { fieldName: 'client_id', string: 'c1' },
    { fieldName: 'file', uri: new File(Paths.document, 'photos/a.jpg').uri, type: 'image/jpeg' },
  ]);
  expect(JSON.stringify(parts[1].headers)).toContain('filename=\\"a.jpg\\"');
});

it('leaves the multipart Content-Type and its boundary to the native module', async () => {
  const { headers } = await startUpload();
  expect(headers).toMatchObject({ authorization: 'Bearer t1' });
  expect(headers).not.toHaveProperty('content-type');
});

it('completes an upload that takes a minute but keeps making progress', async () => {
  const { outcome, onProgress, timeout, emit } = await startUpload();
  for (let sentBytes = 50_000; sentBytes <= 300_000; sentBytes += 50_000) {
    await jest.advanceTimersByTimeAsync(10_000);
    emit('didSendNetworkData', sentBytes, 300_000);
  }
  emit('didReceiveNetworkResponse', 201, {}, 'https://api.example.com/media');
  emit('didReceiveNetworkData', '{"photo_id":"p1"}');
  emit('didCompleteNetworkResponse', null, false);
  await jest.advanceTimersByTimeAsync(0);

  expect(await outcome).toBe('p1');
  expect(timeout).toBe(0);
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

it('times out 15 s after the last progress', async () => {
  const { outcome, emit } = await startUpload();
  emit('didSendNetworkData', 50_000, 300_000);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toBe('timeout');
});

it('reports a dropped connection as offline', async () => {
  const { outcome, emit } = await startUpload();
  emit('didCompleteNetworkResponse', 'Connection reset', false);
  await jest.advanceTimersByTimeAsync(0);
  expect(await outcome).toBe('offline');
});

it('waits two minutes for a photo that the socket buffer took at once', async () => {
  const { outcome, emit } = await startUpload();
  const onOutcome = jest.fn();
  void outcome.then(onOutcome);
  emit('didSendNetworkData', 300_000, 300_000);

  await jest.advanceTimersByTimeAsync(119_000);
  expect(onOutcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2000);
  expect(onOutcome).toHaveBeenCalledWith('timeout');
});
