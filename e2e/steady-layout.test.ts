import { expect, test } from 'vitest';
import { useStage } from './support/stage';
import { regular, tour } from './support/tour';

const { server, open } = await useStage({ demo: true });

/** Runs in the page, and keeps the text of whatever the browser sees move up or down. */
function watchShifts() {
  window.moved = [];
  new PerformanceObserver((list) => {
    for (const { node, previousRect, currentRect } of list.getEntries().flatMap(({ sources }) => sources))
      // Another width means that one message took another's place.
      if (previousRect.y !== currentRect.y && previousRect.width === currentRect.width)
        window.moved.push(node?.textContent.slice(0, 60));
  }).observe({ type: 'layout-shift' });
}

test('no screen moves when the network goes and comes back', { timeout: 180_000 }, async () => {
  const diner = await regular(server);
  const page = await open('/', { storageState: diner.storageState, reducedMotion: 'reduce' });
  await page.evaluate(watchShifts);

  async function movedByAnOutage() {
    await page.evaluate('moved = []');
    for (const isOffline of [true, false]) {
      await page.context().setOffline(isOffline);
      await page.waitForFunction((expected) => navigator.onLine !== expected, isOffline);
      await page.waitForTimeout(150);
    }
    return page.evaluate('moved');
  }

  // A screen may still be filling the first time, but what an outage moves, it moves every time.
  await tour(page, 'en', diner, (name) =>
    expect.poll(movedByAnOutage, { message: name, timeout: 10_000 }).toEqual([]),
  );
});
