import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {TOURS} from './tours';
import {runTour} from './tours/runTour';

/** The rules about labels, states and contrast. The others concern only web pages. */
const AUDIT_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
  'svg-img-alt',
];

async function auditState(stateName: string, {page}: Phone): Promise<void> {
  const {violations} = await new AxeBuilder({page})
    .withRules(AUDIT_RULES)
    .setLegacyMode()
    .analyze();
  const findings = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
  expect.soft(findings, stateName).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  for (const [tourName, tour] of Object.entries(TOURS)) {
    test(`${tourName} has labeled controls and WCAG AA contrast in ${colorScheme}`, ({
      openPhone,
    }) => runTour(tour, {colorScheme}, openPhone, auditState));
  }
}
