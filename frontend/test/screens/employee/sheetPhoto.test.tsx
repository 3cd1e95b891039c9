import { act, screen, waitFor } from '@testing-library/react-native';

import { StorageError } from '../../../src/services/storage';
import { fakeCamera, pressButton } from '../../support';
import { advanceToPhoto, advanceToSummary, emitAppState, renderCloseShift } from './support';

async function renderPhotoStep() {
  const phone = await renderCloseShift();
  await advanceToPhoto();
  return phone;
}

it('disables Submit with a hint until there is a photo', async () => {
  await renderPhotoStep();

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  expect(screen.getByText('Take a photo of the sheet to continue.')).toBeOnTheScreen();
});

it('turns the torch on', async () => {
  await renderPhotoStep();

  await pressButton('Turn the torch on');

  expect(screen.getByTestId('camera-view')).toHaveProp('enableTorch', true);
});

it('deletes the earlier photo after a retake', async () => {
  const { fileNames } = (await renderCloseShift()).adapters.photoStore;
  await advanceToSummary();
  const [firstFileName] = fileNames;

  await pressButton('Retake');
  await pressButton('Take photo');

  expect(fileNames.size).toBe(1);
  expect(fileNames).not.toContain(firstFileName);
});

it('keeps the photo when a retake is abandoned', async () => {
  await renderCloseShift();
  await advanceToSummary();

  await pressButton('Retake');
  await pressButton('Keep the photo I took');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

it('links to system settings when the permission is refused', async () => {
  fakeCamera.isGranted = false;
  const { adapters } = await renderPhotoStep();

  await pressButton('Open settings');

  expect(adapters.openSystemSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('rechecks the permission on a return to the app', async () => {
  fakeCamera.isGranted = false;
  await renderPhotoStep();

  fakeCamera.isGranted = true;
  await emitAppState('active');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('restarts a camera that failed to mount', async () => {
  fakeCamera.hasMountError = true;
  await renderPhotoStep();

  fakeCamera.hasMountError = false;
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('reports a failed capture', async () => {
  await renderPhotoStep();
  fakeCamera.takePictureAsync.mockRejectedValueOnce(new Error('ERR_IMAGE_CAPTURE_FAILED'));

  await pressButton('Take photo');

  expect(screen.getByText('The photo could not be taken. Try again.')).toBeOnTheScreen();
});

it('reports a photo that could not be stored', async () => {
  const { photoStore } = (await renderPhotoStep()).adapters;
  jest.spyOn(photoStore, 'savePhoto').mockRejectedValueOnce(new StorageError('photo', 'ENOSPC'));

  await pressButton('Take photo');

  expect(screen.getByText(/Free up some storage space/)).toBeOnTheScreen();
});

it('sends the kept photo when a slow retake ends after Submit', async () => {
  const { adapters, api, setOnline } = await renderCloseShift();
  await advanceToSummary();
  await setOnline(false);
  let finishCapture = (): void => {};
  fakeCamera.takePictureAsync.mockReturnValueOnce(
    new Promise((resolve) => (finishCapture = () => resolve({ uri: 'file:///cache/late.jpg' }))),
  );
  await pressButton('Retake');
  await pressButton('Take photo');
  await pressButton('Keep the photo I took');
  await pressButton('Submit');

  await act(async () => finishCapture());
  await setOnline(true);

  await waitFor(() => expect(api.shifts[0]?.sheet_photo_id).toEqual(expect.any(String)));
  expect(adapters.photoStore.fileNames.size).toBe(0);
});
