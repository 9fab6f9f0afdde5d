import { readFileSync } from 'node:fs';
import path from 'node:path';
import escapeHtml from 'escape-html';
import pluralize from 'pluralize';
import { formatMoney, sumCents, toCents } from '@/domain/money';
import { capitalizeFirstLetter } from '@/domain/text';
import type { CartLine } from './fakeState';

export const TEST_LOGIN = { email: 'shopper@example.com', password: 'test-password' };

const STYLESHEET = readFileSync(path.join(__dirname, 'pages.css'), 'utf8');

const renderPage = (title: string, contentHtml: string) => `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>${title} · Test store</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <header>Fairview Grocery <span class="badge">Test store</span></header>
  <main><h1>${title}</h1>${contentHtml}</main>
</body>
</html>`;

/** `rejectedEmail` is the email of a failed attempt, if there was one. */
export const renderSignInPage = (rejectedEmail?: string): string =>
  renderPage(
    'Sign in',
    `<p>Cookback will be able to add items to your cart. It can’t see your orders or payment details.</p>
    <div class="note">This store is for testing, so don’t enter a real password. Use
      <b>${TEST_LOGIN.email}</b> and <b>${TEST_LOGIN.password}</b>.</div>
    <form method="post">
      <label>Email <input name="email" type="email" value="${escapeHtml(rejectedEmail ?? TEST_LOGIN.email)}" required></label>
      <label>Password <input name="password" type="password" value="${TEST_LOGIN.password}" autocomplete="off" required></label>
      ${rejectedEmail === undefined ? '' : '<p class="error" role="alert">That email or password isn’t right.</p>'}
      <button class="primary" name="decision" value="allow">Sign in and allow</button>
      <button name="decision" value="deny" formnovalidate>Cancel</button>
    </form>`,
  );

const calculateLineCents = ({ price, quantity }: CartLine) => toCents(price ?? 0) * quantity;

function renderCartLine(line: CartLine): string {
  const details = [`Qty ${line.quantity}`, line.size, capitalizeFirstLetter(line.modality.toLowerCase())];
  return `<li>
    <div>${escapeHtml(line.name)}<small>${escapeHtml(details.filter(Boolean).join(' · '))}</small></div>
    <strong>${line.price === null ? 'No price' : formatMoney(calculateLineCents(line))}</strong>
  </li>`;
}

export const renderCartPage = (lines: CartLine[]): string =>
  renderPage(
    'Your cart',
    lines.length === 0
      ? '<p>Your cart is empty. Send a grocery list from Cookback, then reload this page.</p>'
      : `<p>${pluralize('item', lines.length, true)}</p>
        <ul>${lines.map(renderCartLine).join('')}</ul>
        <div class="total">Estimated total <span>${formatMoney(sumCents(lines.map(calculateLineCents)))}</span></div>
        <div class="note">A real store would offer checkout here. Nothing is ordered or charged.</div>`,
  );
