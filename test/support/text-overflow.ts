import type { Page } from '@playwright/test';

/** Lists the visible texts that extend beyond the screen or one of their enclosing boxes. */
export const findOverflowingTexts = (page: Page) =>
  page.evaluate(() => {
    const TOLERANCE_PX = 2;
    const overflowingTexts = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const { parentElement, textContent } = walker.currentNode;
      range.selectNodeContents(walker.currentNode);
      if (!parentElement.checkVisibility({ visibilityProperty: true })) continue;
      // Word by word, because a space at the end of a line hangs outside its box.
      for (const { 0: word, index } of textContent.matchAll(/\S+/g)) {
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        const { left, right, top, bottom } = range.getBoundingClientRect();

        let isInVerticalScroller = false;
        for (let element = parentElement; element; element = element.parentElement) {
          const { overflowX, overflowY, display, marginLeft } = getComputedStyle(element);
          if (overflowX === 'auto') break;
          if (display === 'contents') continue;
          isInVerticalScroller ||= overflowY === 'auto';
          const box = element.getBoundingClientRect();
          const overflowsX = left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX;
          const overflowsY =
            overflowY === 'hidden' &&
            !isInVerticalScroller &&
            (top < box.top - TOLERANCE_PX || bottom > box.bottom + TOLERANCE_PX);
          if (overflowsX || overflowsY) overflowingTexts.add(textContent);
          // A negative margin extends a box beyond its parent on purpose.
          if (parseFloat(marginLeft) < 0 && left >= 0 && right <= innerWidth) break;
        }
      }
    }
    return [...overflowingTexts];
  });
