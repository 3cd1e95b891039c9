import { LANGUAGES } from '../../frontend/src/domain/language';
import { exitWithError } from '../../scripts/environment';
import { VIEWPORTS } from './settings';

const ALL_VARIANTS = LANGUAGES.flatMap((language) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    Object.values(VIEWPORTS).map((viewport) => ({
      name: `${language}-${colorScheme}-${viewport.width}x${viewport.height}`,
      language,
      colorScheme,
      viewport,
    })),
  ),
);

const selectedNames = process.env.SCREENSHOT_VARIANT?.split(',');
const allNames = ALL_VARIANTS.map(({ name }) => name);
if (selectedNames?.some((name) => !allNames.includes(name))) {
  exitWithError(`SCREENSHOT_VARIANT=${selectedNames} must name some of: ${allNames.join(', ')}`);
}

export const SELECTED_VARIANTS = ALL_VARIANTS.filter(
  ({ name }) => selectedNames?.includes(name) ?? true,
);

export const SELECTED_LANGUAGES = [...new Set(SELECTED_VARIANTS.map(({ language }) => language))];
