import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { textSizes } from '@graat/frontend/src/theme/tokens.ts';
import { test as base, expect } from './fixtures.ts';

/** Runs in the page: text that sticks out of the screen or its box, and figures that break over two lines. */
function misfits() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const found = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    const ancestors = [];
    for (let above = element; above; above = above.parentElement) ancestors.push(getComputedStyle(above));
    if (!element.checkVisibility() || ancestors[0].textOverflow === 'ellipsis') continue;
    const scrolls = ancestors.some(
      ({ overflowX, overflowY }) => overflowX === 'auto' && overflowY === 'hidden',
    );
    const edge = Math.min(
      element.parentElement.getBoundingClientRect().right,
      scrolls ? Infinity : innerWidth,
    );
    const range = document.createRange();
    range.selectNodeContents(node);
    if (range.getBoundingClientRect().right > edge + 6) found.push(`sticks out: ${node.data}`);
    for (const figure of node.data.matchAll(/€\s?-?[\d.,]+\d/g)) {
      range.setStart(node, figure.index);
      range.setEnd(node, figure.index + figure[0].length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
        found.push(`wraps: ${figure[0]}`);
      }
    }
  }
  return found;
}

/** As a phone does it, where the weight fields are large already and keep their size. */
function enlargedText(scale) {
  const rules = Object.entries(textSizes).map(
    ([name, [size, line]]) =>
      `.text-${name}:not(input.text-display) { font-size: ${size * scale}px !important; line-height: ${line * scale}px !important }`,
  );
  return rules.join('\n');
}

export const test = base.extend({
  /** A phone that can `shoot` its screen: save a picture, and check its access and its fit. */
  async newPhone({ newPhone, textScale }, use, { project }) {
    await use(async (...given) => {
      const phone = await newPhone(...given);
      const { page } = phone;
      await page.addStyleTag({ content: enlargedText(textScale) });
      async function shoot(name, scrolledTo = undefined) {
        await expect(page.getByRole('progressbar')).toHaveCount(name.endsWith('loading') ? 1 : 0);
        if (scrolledTo) {
          await phone
            .text(scrolledTo)
            .first()
            .evaluate((element) => element.scrollIntoView());
        }
        await page.mouse.move(0, 0);
        await page.waitForTimeout(300);
        await page.screenshot({
          path: fileURLToPath(new URL(`../output/screenshots/${project.name}/${name}.png`, import.meta.url)),
        });
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const faults = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
        expect.soft([...faults, ...(await page.evaluate(misfits))], name).toEqual([]);
      }
      return { ...phone, shoot };
    });
  },
});
