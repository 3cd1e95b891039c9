import type { Page } from '@playwright/test';

import { fetchSamplePhoto } from './devRoutes';

type Frame = { width: number; height: number; noiseAmplitude: number };

async function installCamera(page: Page, frame: Frame): Promise<void> {
  const photoBytes = Buffer.from(await (await fetchSamplePhoto()).arrayBuffer());
  await page.addInitScript(
    ({ photoUrl, width, height, noiseAmplitude }) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const photo = Object.assign(new Image(), { src: photoUrl });
        await photo.decode();
        const canvas = Object.assign(document.createElement('canvas'), { width, height });
        const context = canvas.getContext('2d');
        if (!context) throw new Error('The canvas has no 2d context');
        context.fillStyle = '#6b5744';
        context.fillRect(0, 0, width, height);
        context.drawImage(photo, width * 0.14, height * 0.04, width * 0.72, height * 0.76);
        const pixels = context.getImageData(0, 0, width, height);
        pixels.data.set(
          pixels.data.map((value, index) =>
            index % 4 === 3 ? value : value + (Math.random() - 0.5) * noiseAmplitude,
          ),
        );
        context.putImageData(pixels, 0, 0);
        const stream = canvas.captureStream();
        // expo-camera mirrors a track that does not say that it faces away from the user.
        for (const track of stream.getTracks()) {
          const settings = { ...track.getSettings(), facingMode: 'environment' };
          track.getSettings = () => settings;
        }
        // The stream emits a frame only when the canvas is painted.
        const timer = setInterval(() => {
          if (stream.active) context.putImageData(pixels, 0, 0);
          else clearInterval(timer);
        }, 250);
        return stream;
      };
    },
    { photoUrl: `data:image/jpeg;base64,${photoBytes.toString('base64')}`, ...frame },
  );
}

/**
 * Makes the camera show a commission sheet at 5 megapixels. The noise makes it compress like a
 * photo taken in a dim shop. Pass it to `openApp` as `beforeLoad`.
 */
export function installSheetCamera(page: Page): Promise<void> {
  return installCamera(page, { width: 1944, height: 2592, noiseAmplitude: 60 });
}

/** A small frame for screenshots, because streaming 5 megapixels in software starves the page. */
export function installPreviewCamera(page: Page): Promise<void> {
  return installCamera(page, { width: 480, height: 640, noiseAmplitude: 0 });
}
