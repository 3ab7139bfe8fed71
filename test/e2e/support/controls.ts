import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}
