import { fireEvent, screen } from '@testing-library/react-native';

import { PhotoViewerScreen } from '../../../src/screens/photo/PhotoViewerScreen';
import { pressButton, renderScreen } from '../../support';

async function renderPhotoViewer() {
  await renderScreen(PhotoViewerScreen, { params: { title: 'Receipt', photoId: 'photo-1' } });
  return screen.getByLabelText('Receipt');
}

it('requests the full-size photo with the bearer token', async () => {
  const image = await renderPhotoViewer();
  expect(image.props.source).toMatchObject([
    {
      uri: 'https://api.example.com/media/photo-1?size=full',
      headers: { Authorization: expect.stringMatching(/^Bearer /) },
    },
  ]);
});

it('loads the photo again on a retry after an error', async () => {
  fireEvent(await renderPhotoViewer(), 'error', { nativeEvent: { error: 'status=503' } });
  await pressButton('Try again');
  expect(screen.getByLabelText('Receipt')).toBeOnTheScreen();
});
