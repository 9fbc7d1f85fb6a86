import type { Page } from 'playwright-core';

/** Runs in the page, on the top screen or dialog. Text that ends in an ellipsis was cut on purpose. */
function findFaults(): string[] {
  const SLACK = 1.5;
  const LEAST_SCROLLING_SHARE = 0.35;
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const isShown = (element: Element) =>
    element.checkVisibility() &&
    !element.closest('svg, body > [aria-live], [aria-hidden=true]:has([role=heading])');
  const isCut = (style) => style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
  const scrolls = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
  const boxesOf = (node: Node, word: RegExpExecArray) => {
    const range = new Range();
    range.setStart(node, word.index);
    range.setEnd(node, word.index + word[0].length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };
  const faults = new Set<string>();
  const lines = [];
  const { scrollWidth, scrollHeight } = document.body;
  if (scrollWidth > innerWidth || scrollHeight > innerHeight)
    faults.add('the page is larger than the screen');

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const text = node.textContent.trim();
    const holder = node.parentElement;
    // Icons are letters of the private-use range.
    if (!/[^\s\p{Co}]/u.test(text) || !isShown(holder) || isCut(getComputedStyle(holder))) continue;
    const frames = [];
    for (let frame = holder; frame; frame = frame.parentElement) frames.push(frame);
    const scroller = frames.find(scrolls);
    const size = parseFloat(getComputedStyle(holder).fontSize) * holder.currentCSSZoom;
    // A space may hang over the end of its line.
    const boxes = [...node.textContent.matchAll(/\S+/g)].flatMap((word) => boxesOf(node, word));

    for (const { left, right, top, bottom } of boxes) {
      // A line's box is taller than its letters.
      const ink = {
        left,
        right,
        top: (top + bottom - size * 0.7) / 2,
        bottom: (top + bottom + size * 0.7) / 2,
      };
      lines.push({ ...ink, text, scroller, holder });
      for (const frame of frames.slice(0, scroller ? frames.indexOf(scroller) : undefined)) {
        const box = frame.getBoundingClientRect();
        if (box.height === 0 || getComputedStyle(frame).display === 'inline') continue;
        const beyond = [
          box.left - ink.left,
          ink.right - box.right,
          box.top - ink.top,
          ink.bottom - box.bottom,
        ];
        if (Math.max(...beyond) > SLACK) faults.add(`overflows: ${text}`);
      }
    }
    // A price, a time or a short word is never split between two lines.
    for (const word of node.textContent.matchAll(
      /(?<![\w@.-])(¥?\d[\d,:]*\d|[A-Za-z]{2,12})(?![\w@-]|\.\w)/g,
    )) {
      const tops = boxesOf(node, word).map(({ top }) => top);
      if (new Set(tops).size > 1) faults.add(`splits "${word[0]}": ${text}`);
    }
    if (
      scroller &&
      scroller.clientHeight < Math.min(scroller.scrollHeight, innerHeight * LEAST_SCROLLING_SHARE)
    ) {
      faults.add(`only ${scroller.clientHeight} px are left to scroll in`);
    }
  }

  lines.forEach((a, index) => {
    for (const b of lines.slice(index + 1)) {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (a.scroller === b.scroller && Math.min(across, down) > SLACK)
        faults.add(`overlaps: ${a.text} / ${b.text}`);
    }
  });
  return [...faults];
}

/** Text that leaves its box, lies on other text, splits a word or is crowded out by fixed bars. */
export const layoutFaults = (page: Page): Promise<string[]> =>
  // A bundler may wrap the functions above in a helper that names them.
  page.evaluate(`((__name) => (${findFaults})())((made) => made)`);

/** Sets the browser's text size, as a reader does, for every page that it opens from now on. */
export async function setTextSize(page: Page, percent: number) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
}
