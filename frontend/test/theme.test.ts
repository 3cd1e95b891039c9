import { darkColors, lightColors, TONE_COLORS, type ColorRole } from '../src/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

const TEXT_ROLES: ColorRole[] = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'success',
  'warning',
  'error',
];

const TEXT_PAIRS: [ColorRole, ColorRole][] = [
  ...TEXT_ROLES.flatMap((role): [ColorRole, ColorRole][] => [
    [role, 'surface'],
    [role, 'background'],
  ]),
  ...Object.values(TONE_COLORS).map((tone): [ColorRole, ColorRole] => [
    tone.foreground,
    tone.background,
  ]),
  ['onAppBar', 'appBar'],
  ['onAppBar', 'viewfinder'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onSurfaceVariant', 'primaryContainer'],
];

/** The relative luminance of a #RRGGBB color, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has enough contrast for %s text on %s', (foreground, background) => {
    const ratio = getContrastRatio(colors[foreground], colors[background]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['surface', 'background'] as const)('has enough contrast for outlines on %s', (role) => {
    const ratio = getContrastRatio(colors.outline, colors[role]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_OUTLINE_CONTRAST);
  });
});
