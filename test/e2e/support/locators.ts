import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true });
}
