import { toggleExchange } from './support/exchange.ts';
import { expect, shown, test } from './support/fixtures.ts';

const idOf = (order) => `SAMPLE000000000000001_${String(order).padStart(3, '0')}`;
const partsIn = (exchange) => exchange.getByTestId(/^exchange-(question|answer|context)-/);

async function openExchange(page, app, order) {
  await app.open('/timeline', { keywords: ['消費税'] });
  await toggleExchange(page, idOf(order));
  return shown(page, `exchange-${idOf(order)}`);
}

test('a card opens in place to its question and answer, and closes again', async ({ page, app }) => {
  const exchange = await openExchange(page, app, 27);
  await expect(exchange.getByTestId(`exchange-answer-${idOf(27)}`)).toContainText('This remark');
  await expect(exchange.getByTestId(`exchange-question-${idOf(23)}`)).toBeVisible();
  await expect(exchange.getByTestId('hit').first()).toHaveText('消費税');

  await exchange.getByText('3 calls by the chair skipped').click();
  await expect(exchange.getByTestId(`exchange-call-${idOf(26)}`)).toBeVisible();

  await shown(page, `exchange-toggle-${idOf(27)}`).click();
  await expect(exchange).toHaveCount(0);
});

test('Earlier and Later extend it, and the whole meeting is one tap away', async ({ page, app }) => {
  const exchange = await openExchange(page, app, 17);
  await expect(partsIn(exchange)).toHaveCount(2);
  await exchange.getByTestId('exchange-earlier').click();
  await expect(partsIn(exchange)).toHaveCount(4);
  await exchange.getByTestId('exchange-later').click();
  await expect(partsIn(exchange)).toHaveCount(6);
  await exchange.getByTestId('exchange-meeting').click();
  await expect(page).toHaveURL(/\/meeting\/SAMPLE000000000000001\/17$/);
});
