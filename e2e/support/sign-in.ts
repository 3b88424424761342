import type { Page } from '@playwright/test';

const TOKEN_KEY = 'fees.token';

/** Opens the app as the user whose token this is, without going through Sign in. */
export async function signIn(page: Page, { token }: { token?: string }, path = '/') {
  // Any address of the server will do to reach its storage, and this one loads no app.
  await page.goto('/api/server');
  await page.evaluate(
    ([key, value]) => {
      localStorage.clear();
      localStorage.setItem(key, value);
    },
    [TOKEN_KEY, token!] as const,
  );
  await page.goto(path);
}
