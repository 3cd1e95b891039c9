import { LANGUAGES } from '../../frontend/src/domain/language';
import { exitWithError } from '../../scripts/environment';
import { VIEWPORTS } from './settings';

const DEFAULT_FONT_VARIANTS = LANGUAGES.flatMap((language) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    Object.values(VIEWPORTS).map((viewport) => ({
      name: `${language}-${colorScheme}-${viewport.width}x${viewport.height}`,
      project: { name: language, use: { language, fontScale: 1 } },
      colorScheme,
      viewport,
    })),
  ),
);

/** The longest texts at the largest font size on the smallest phone. */
const LARGE_FONT_VARIANT = {
  name: 'nl-large-font',
  project: { name: 'nl-large-font', use: { language: 'nl', fontScale: 2 } },
  colorScheme: 'light',
  viewport: VIEWPORTS.small,
} as const;

const ALL_VARIANTS = [...DEFAULT_FONT_VARIANTS, LARGE_FONT_VARIANT];

const selectedNames = process.env.SCREENSHOT_VARIANT?.split(',');
const allNames = ALL_VARIANTS.map(({ name }) => name);
if (selectedNames?.some((name) => !allNames.includes(name))) {
  exitWithError(`SCREENSHOT_VARIANT=${selectedNames} must name some of: ${allNames.join(', ')}`);
}

export const SELECTED_VARIANTS = ALL_VARIANTS.filter(
  ({ name }) => selectedNames?.includes(name) ?? true,
);

/** The variants of one project share a page, because they differ only in size and color scheme. */
export const SELECTED_PROJECTS = [
  ...new Map(SELECTED_VARIANTS.map(({ project }) => [project.name, project])).values(),
];
