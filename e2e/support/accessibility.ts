import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '../../frontend/src/theme/tokens';

/** The rules that also apply on a phone. The others concern the structure of a web page. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'role-img-alt',
];

/** react-native-web makes every pressable element focusable. */
const CONTROL_SELECTOR = '[tabindex="0"], button, input, textarea';

/** The chart's previous and next buttons reach the same values as its narrow columns. */
const SIZE_EXEMPT_SELECTOR = '[data-testid="chart-column"]';

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

async function findControlViolations(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], { controlSelector, sizeExemptSelector }) =>
        elements
          .filter((element) => !element.closest('[aria-hidden="true"]'))
          .map((element) => ({
            name: element.ariaLabel ?? element.textContent,
            hasRole: element.matches('[role], button, input, textarea'),
            isNested: Boolean(element.parentElement?.closest(controlSelector)),
            isSizeExempt: element.matches(sizeExemptSelector),
            width: element.offsetWidth,
            height: element.offsetHeight,
          })),
      { controlSelector: CONTROL_SELECTOR, sizeExemptSelector: SIZE_EXEMPT_SELECTOR },
    );
  return controls.flatMap(({ name, hasRole, isNested, isSizeExempt, width, height }) => {
    const isTooSmall = !isSizeExempt && Math.min(width, height) < MIN_TOUCH_TARGET;
    return [
      ...(hasRole ? [] : [`role: "${name}" has no role`]),
      ...(isNested ? [`nesting: a screen reader skips "${name}" inside another control`] : []),
      ...(isTooSmall ? [`target-size: "${name}" is ${width} x ${height}`] : []),
    ];
  });
}

/** Lists controls without a role or name, small touch targets and text with low contrast. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  return [...(await findControlViolations(page)), ...(await findAxeViolations(page))];
}
