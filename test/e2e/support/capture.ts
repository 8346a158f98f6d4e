import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MAX_SCALED_FONT_SIZE } from '@/lib/theme/text-scale';

/** Longer than the longest transition. */
const SETTLE_DELAY_MS = 550;

/** Multiplies every text size as the phone's font setting does, which a browser cannot emulate. */
async function scaleText(page: Page, textScale: number) {
  await page.evaluate(
    ({ scale, maxFontSize }) => {
      const textElements = document.querySelectorAll<HTMLElement>(
        ':is([dir=auto], [dir=auto] span, input, textarea):not([data-scaled])',
      );
      for (const element of textElements) {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        if (fontFamily.includes('ionicons')) continue;
        // The share card sets allowFontScaling to false.
        if (element.closest('[data-testid=share-card]')) continue;
        // Nested text that inherits its size is already scaled.
        if (element.closest<HTMLElement>('[data-scaled]')?.style.fontSize === fontSize) continue;
        // These are the caps that Typography and the tab bar set with maxFontSizeMultiplier.
        const maxFactor = element.closest('[role=tablist]')
          ? 1.15
          : Math.max(1, maxFontSize / parseFloat(fontSize));
        const factor = Math.min(scale, maxFactor);
        element.dataset.scaled = '';
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    },
    { scale: textScale, maxFontSize: MAX_SCALED_FONT_SIZE },
  );
}

async function listSeriousViolations(page: Page) {
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('body')
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
}

/** Saves a screenshot at `filePath`, and fails the test on a serious accessibility violation. */
export async function captureState(page: Page, filePath: string, textScale: number) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (textScale !== 1) {
    await scaleText(page, textScale);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    // Text that mounted during the delay, such as a toast, is still unscaled.
    await scaleText(page, textScale);
  }
  await page.screenshot({ path: filePath });
  expect.soft(await listSeriousViolations(page), filePath).toEqual([]);
}
