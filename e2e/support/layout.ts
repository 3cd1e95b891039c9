import type { Page } from '@playwright/test';

/** Runs in the page. */
function findTextViolations(): string[] {
  const TOLERANCE_PX = 1;

  function getLineRects(node: Node, start: number, end: number): DOMRect[] {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return Array.from(range.getClientRects());
  }

  /** Text may leave the screen only inside a view that scrolls sideways. */
  function isOverflowing(element: HTMLElement): boolean {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowX === 'auto') return false;
      const bounds = parent.getBoundingClientRect();
      const isClipping = getComputedStyle(parent).overflowX !== 'visible';
      const excessPx = Math.max(bounds.left - left, right - bounds.right);
      if (isClipping && excessPx > TOLERANCE_PX) return true;
    }
    return false;
  }

  function isTruncated(element: HTMLElement): boolean {
    const isClamped = getComputedStyle(element).overflowY !== 'visible';
    // Glyphs reach a few pixels beyond their line, and a hidden line adds far more.
    const hasHiddenLine = isClamped && element.scrollHeight > element.clientHeight * 1.25;
    return hasHiddenLine || element.scrollWidth > element.clientWidth + TOLERANCE_PX;
  }

  function hasSplitWord(element: HTMLElement): boolean {
    return Array.from(element.childNodes)
      .filter((node) => node instanceof Text)
      .some((node) =>
        Array.from(node.data.matchAll(/\p{L}+|\d[\d.,:]*/gu)).some(
          ({ 0: word, index }) =>
            new Set(getLineRects(node, index, index + word.length).map(({ top }) => top)).size > 1,
        ),
      );
  }

  return Array.from(document.querySelectorAll<HTMLElement>('div[dir="auto"]'))
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .flatMap((element) => [
      ...(isOverflowing(element) ? [`overflow: "${element.textContent}"`] : []),
      ...(isTruncated(element) ? [`truncation: "${element.textContent}"`] : []),
      ...(hasSplitWord(element) ? [`split word: "${element.textContent}"`] : []),
    ]);
}

/** Lists texts that are cut off, leave their container, or break inside a word or an amount. */
export function findLayoutViolations(page: Page): Promise<string[]> {
  return page.evaluate(findTextViolations);
}
