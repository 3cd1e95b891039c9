import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { randomUUID } from 'node:crypto';

import { photoStore } from '../../src/services/device/photoStore';
import { StorageError } from '../../src/services/storage';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

type Size = { width: number; height: number };

function createCacheFile(byteCount: number): File {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(new Uint8Array(byteCount));
  return file;
}

/** Like the native module, decodes to `uprightSize`, with the EXIF orientation applied. */
function fakeManipulator(uprightSize: Size, bytesPerPixel: number): Size[] {
  const savedSizes: Size[] = [];
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
    let size = uprightSize;
    const context = {
      release() {},
      resize(newSize: Size) {
        size = newSize;
        return context;
      },
      renderAsync: async () => ({
        ...size,
        release() {},
        async saveAsync() {
          savedSizes.push(size);
          return { uri: createCacheFile(Math.round(size.width * size.height * bytesPerPixel)).uri };
        },
      }),
    };
    return context as never;
  });
  return savedSizes;
}

it('scales a 12-megapixel portrait capture by its upright dimensions', async () => {
  const savedSizes = fakeManipulator({ width: 3000, height: 4000 }, 0.1);
  await photoStore.savePhoto(createCacheFile(1).uri);
  expect(savedSizes).toEqual([{ width: 1350, height: 1800 }]);
});

it('does not enlarge a small capture', async () => {
  const savedSizes = fakeManipulator({ width: 640, height: 480 }, 0.1);
  await photoStore.savePhoto(createCacheFile(1).uri);
  expect(savedSizes).toEqual([{ width: 640, height: 480 }]);
});

it('reduces a detailed photo to about 300 KB', async () => {
  fakeManipulator({ width: 3000, height: 4000 }, 0.2);
  const uri = await photoStore.getPhotoUri(await photoStore.savePhoto(createCacheFile(1).uri));
  expect(new File(uri!).size).toBe(294_000);
});

it('never goes below the legible size', async () => {
  const savedSizes = fakeManipulator({ width: 3000, height: 4000 }, 0.5);
  await photoStore.savePhoto(createCacheFile(1).uri);
  expect(savedSizes.at(-1)).toEqual({ width: 960, height: 1280 });
});

it('moves the photo to the document directory and leaves no temporary file', async () => {
  fakeManipulator({ width: 3000, height: 4000 }, 0.2);
  const fileName = await photoStore.savePhoto(createCacheFile(1).uri);
  expect(new File(Paths.document, 'photos', fileName).exists).toBe(true);
  expect(new Directory(Paths.cache).list()).toEqual([]);
});

it('rejects with StorageError when the photo cannot be written', async () => {
  fakeManipulator({ width: 640, height: 480 }, 0.1);
  const { uri } = createCacheFile(1);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await expect(photoStore.savePhoto(uri)).rejects.toBeInstanceOf(StorageError);
});

it('reports a deleted photo as missing, and tolerates a second delete', async () => {
  fakeManipulator({ width: 640, height: 480 }, 0.1);
  const fileName = await photoStore.savePhoto(createCacheFile(1).uri);
  await photoStore.deletePhoto(fileName);
  await photoStore.deletePhoto(fileName);
  expect(await photoStore.getPhotoUri(fileName)).toBeNull();
});
