import type { Page } from '@playwright/test';

/** An A4 sheet that fills the frame has 13 pixels a millimeter. */
const SHEET = { width: 3000, height: 4000 };

/** An APP1 segment whose only EXIF tag is Orientation=6: rotate 90 degrees clockwise to display. */
const EXIF_SEGMENT = Buffer.from(
  'ffe10022' +
    '457869660000' +
    '4d4d002a00000008' +
    '0001' +
    '011200030000000100060000' +
    '00000000',
  'hex',
);

/** Draws 7-point print, and at the top left a patch of 0.3 mm lines, as the sensor would store it. */
function drawRotatedSheet({ width, height }: typeof SHEET): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: height, height: width });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  context.setTransform(0, -1, 1, 0, 0, width);
  context.fillStyle = '#e8e4da';
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#222';
  for (let x = 0; x < 400; x += 8) context.fillRect(x, 0, 4, 400);
  context.font = '33px sans-serif';
  for (let y = 500; y < height - 100; y += 70) {
    for (let x = 100; x < width - 500; x += 700) {
      context.fillText(`Kaart ${x + y}  SRD ${((x * y) / 977).toFixed(2)}  8,63%`, x, y);
    }
  }
  return canvas.toDataURL('image/jpeg', 0.95);
}

/** Makes the shutter return a 12-megapixel JPEG with EXIF orientation 6. */
export async function installRotatedCapture(page: Page): Promise<void> {
  const [prefix, base64 = ''] = (await page.evaluate(drawRotatedSheet, SHEET)).split(',');
  const jpeg = Buffer.from(base64, 'base64');
  const capture = Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
  // In a browser, expo-camera takes its picture with toDataURL.
  await page.evaluate(
    (dataUrl) => {
      const { toDataURL } = HTMLCanvasElement.prototype;
      HTMLCanvasElement.prototype.toDataURL = () => {
        HTMLCanvasElement.prototype.toDataURL = toDataURL;
        return dataUrl;
      };
    },
    `${prefix},${capture.toString('base64')}`,
  );
}
