import type { Page } from '@playwright/test';

/**
 * The text in front that is cut short, breaks inside a word, spills out of its button or box, or
 * makes the page scroll sideways. A row that scrolls by itself cuts nothing.
 */
export const cutText = (page: Page) =>
  page.evaluate(() => {
    const front = [...document.querySelectorAll('dialog[open]')].at(-1) ?? document.body;
    const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
    const cut = document.documentElement.scrollWidth > innerWidth ? ['The page is too wide'] : [];

    function breaksAWord(text: Node) {
      return [...text.textContent.matchAll(/(?<!\S)\p{L}+/gu)].some(({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        return range.getClientRects().length > 1;
      });
    }

    function isCut(text: Node) {
      const range = document.createRange();
      range.selectNodeContents(text);
      const ink = range.getBoundingClientRect();
      let scrollsDown = false;
      for (let box = text.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(box);
        const { left, right, top, bottom, width } = box.getBoundingClientRect();
        if (display === 'contents' || display === 'inline') continue;
        if (width <= 1) return false;
        if (overflowX === 'auto' && box.clientHeight < 80) return false;
        scrollsDown ||= overflowY === 'auto' || box === document.body;
        if (overflowX === 'visible' && !box.matches('button, label, a')) continue;
        if (ink.left < left - 1 || ink.right > right + 1) return true;
        if (!scrollsDown && (ink.top < top - 4 || ink.bottom > bottom + 4)) return true;
      }
      return ink.left < -1 || ink.right > innerWidth + 1 || breaksAWord(text);
    }

    while (walker.nextNode()) {
      const { textContent, parentElement } = walker.currentNode;
      const isShown = parentElement.checkVisibility({ visibilityProperty: true });
      const isOurs = !parentElement.closest('.textLayer, .pswp__item[aria-hidden="true"]');
      if (textContent.trim() && isShown && isOurs && isCut(walker.currentNode))
        cut.push(textContent);
    }
    return cut;
  });
