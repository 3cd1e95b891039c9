/**
 * Emulates the phone's font size setting. react-native-web reports a constant `fontScale` of 1 and
 * drops the props that control scaling, so both are supplied from outside the app.
 */
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { TextProps } from 'react-native';

import { EXPORT_DIRECTORY } from './settings';

type Fiber = { type: unknown; memoizedProps: TextProps | null; return: Fiber | null };

/** Runs in the page. Applies React Native's scaling rules to each text and input. */
function observeTexts(fontScale: number): void {
  const SHRINK_STEP = 0.05;
  const MIN_SHRUNK_SCALE = 0.8;

  /** Merges the props of the components between `element` and its parent element. */
  function getTextProps(element: HTMLElement): TextProps {
    const [, hostFiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
    let props: TextProps = {};
    let fiber: Fiber | null = hostFiber?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      props = { ...fiber.memoizedProps, ...props };
    }
    return props;
  }

  function isOverflowing(element: HTMLElement): boolean {
    const range = new Range();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.1;
  }

  function scaleTexts(): void {
    const texts = Array.from(document.querySelectorAll<HTMLElement>('[dir="auto"]'))
      .map((element) => ({ element, ...getTextProps(element) }))
      .filter(({ allowFontScaling }) => allowFontScaling !== false);
    for (const { element } of texts) delete element.dataset.fontScaled;
    const sizes = texts.map(({ element }) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize, lineHeight };
    });
    for (const [index, { element, maxFontSizeMultiplier }] of texts.entries()) {
      element.style.setProperty('--font-size', sizes[index]!.fontSize);
      element.style.setProperty('--line-height', sizes[index]!.lineHeight);
      element.style.setProperty(
        '--scale',
        String(Math.min(fontScale, maxFontSizeMultiplier ?? fontScale)),
      );
      element.dataset.fontScaled = 'true';
    }
    for (const { element } of texts.filter((text) => text.adjustsFontSizeToFit)) {
      let scale = Number(element.style.getPropertyValue('--scale'));
      while (isOverflowing(element) && scale > MIN_SHRUNK_SCALE) {
        scale -= SHRINK_STEP;
        element.style.setProperty('--scale', String(scale));
      }
    }
  }

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`[data-font-scaled] {
    font-size: calc(var(--font-size) * var(--scale)) !important;
    line-height: calc(var(--line-height) * var(--scale)) !important;
  }`);
  document.adoptedStyleSheets.push(styleSheet);
  window.addEventListener('resize', scaleTexts);
  document.fonts.addEventListener('loadingdone', scaleTexts);
  new MutationObserver(scaleTexts).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['class'],
  });
}

/** Call it before the page loads. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route('**/_expo/static/js/web/index-*.js', async (route) => {
    const filePath = path.join(EXPORT_DIRECTORY, new URL(route.request().url()).pathname);
    const bundle = await readFile(filePath, 'utf8');
    const body = bundle.replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    if (body === bundle) throw new Error(`${filePath} has no constant fontScale to replace`);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
  await page.addInitScript(observeTexts, fontScale);
}
