import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Softly, so that one run of a journey lists the faults of all its screens. */
export async function expectAccessible(page: Page, name: string, within = 'html') {
  const { violations } = await new AxeBuilder({ page })
    // There are no frames to look into, which spares a second tab for each run.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .include(within)
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(faults, `axe on ${name}`).toEqual([]);
}
