import fs from 'node:fs';

import type { AxeResults } from 'axe-core';
import type { Page } from 'playwright-core';

const AXE_SOURCE = fs.readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
const MIN_TARGET_SIZE = 44;

// These rows are named by their sender. The rule would require their initials and preview too.
const LABEL_IN_NAME_RULE = {
  id: 'label-content-name-mismatch',
  selector: '*:not([data-testid=message-row]):not([data-testid=sender-row])',
};

async function installAxe(page: Page): Promise<void> {
  await page.evaluate(AXE_SOURCE);
  await page.evaluate(`axe.configure(${JSON.stringify({ rules: [LABEL_IN_NAME_RULE] })})`);
}

/** Returns one line per element with a serious or critical violation. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await installAxe(page);
  // A toast fades on a timer, so its contrast depends on the moment. A frame holds a sender's HTML.
  const { violations } = await page.evaluate<AxeResults>(
    `axe.run({ exclude: ['[role=status]'] }, { iframes: false, resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Returns one line per control that has no role or too small a target. Axe checks the names. */
export async function findControlProblems(page: Page): Promise<string[]> {
  const controls = await page
    .locator(
      'button, input, [role=button], [role=tab], [role=radio], [role=checkbox], [tabindex="0"]',
    )
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent.slice(0, 60),
        role: element.role ?? (element.matches('button, input') ? element.localName : null),
        isPressable: element.matches('input') || getComputedStyle(element).cursor === 'pointer',
        width: Math.round(element.getBoundingClientRect().width),
        height: Math.round(element.getBoundingClientRect().height),
      })),
    );

  return controls
    .filter(({ isPressable }) => isPressable)
    .flatMap(({ name, role, width, height }) => {
      if (role === null) return `"${name}" has no role`;
      // A switch has the size that the platform gives it.
      const isTooSmall = role !== 'switch' && Math.min(width, height) < MIN_TARGET_SIZE;
      return isTooSmall ? `"${name}" measures ${width} by ${height}` : [];
    });
}
