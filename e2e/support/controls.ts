import type { Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** An open sheet comes last in the page, so the last match is the one on top. */
const topmost = (role: Role) => (page: Page, name: string | RegExp) =>
  page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();

export const button = topmost('button');
export const tab = topmost('tab');
export const radio = topmost('radio');
export const toggle = topmost('switch');
export const field = topmost('textbox');

/** Covered screens stay in the page, so this looks only at what shows. A string must match whole. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

export async function chooseFromMenu(page: Page, action: string) {
  await button(page, 'More actions').click();
  await button(page, new RegExp(`^${action}`)).click();
}
