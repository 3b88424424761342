import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });

/** Screens that are covered stay in the page, so this looks only at what shows. */
export const words = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const amountBox = (page: Page) => page.getByRole('textbox', { name: 'Amount' });

export const serverFault = (status: number, message: string) => ({
  status,
  json: { error: { code: 'fault', message } },
});
