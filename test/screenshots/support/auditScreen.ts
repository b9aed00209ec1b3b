import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const NAME_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
  'role-img-alt',
];

// By default axe accepts 3:1 for large text, and skips single characters such as a score.
const MIN_CONTRAST = { expected: 4.5 };
const AXE_OPTIONS = {
  runOnly: [...NAME_RULES, 'color-contrast'],
  checks: {
    'color-contrast': {
      options: { ignoreLength: true, contrastRatio: { normal: MIN_CONTRAST, large: MIN_CONTRAST } },
    },
  },
};

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab', 'textbox'] as const;

/** Describes each control without an accessible name, and each text below 4.5:1 contrast. */
export async function findNameAndContrastViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options(AXE_OPTIONS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message} in ${node.html}`),
  );
}

/** Describes each control of the top dialog, or else of the page, that is smaller than `minSize`. */
export async function findSmallTargets(page: Page, minSize: number): Promise<string[]> {
  const dialog = page.getByRole('dialog');
  const scope = (await dialog.count()) > 0 ? dialog : page;
  const controls = CONTROL_ROLES.map((role) => scope.getByRole(role)).reduce((union, locator) =>
    union.or(locator),
  );
  const targets = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    })),
  );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < minSize)
    .map(({ name, width, height }) => `"${name}" is ${width} by ${height} pt`);
}
