import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Softly, so that one run of a journey lists the faults of all its screens. */
export async function expectAccessible(page: Page, name: string, within = 'html') {
  // A toast has too little contrast while it fades.
  await expect
    .configure({ soft: true })
    .poll(() => faultsOf(page, within), `axe on ${name}`)
    .toEqual([]);
}

async function faultsOf(page: Page, within: string) {
  const { violations } = await new AxeBuilder({ page })
    // There are no frames to look into, which spares a second tab for each run.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .include(within)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
