import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const keywordRows = (page) => page.locator('[data-testid^="keyword-row-"]').filter({ visible: true });
export const button = (page, name) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export async function addKeyword(page, typed) {
  await page.getByTestId('keyword-input').fill(typed);
  await page.getByTestId('keyword-input').press('Enter');
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
