import type { Locator, Page } from '@playwright/test';

/** By its whole name, so that "Send" never finds "Send invite". */
export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function dialog(page: Page, title: string | RegExp): Locator {
  return page.getByRole('dialog', { name: title, exact: true });
}
