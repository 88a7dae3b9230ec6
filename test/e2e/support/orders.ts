import { expect, type Page } from '@playwright/test';
import { addDays, getLocalDate } from '../../../domain/dates';

const PAKISTAN_UTC_OFFSET_MINUTES = 300;

/** The date at the factories' shop, `dayCount` days from today. */
export function getShopDate(dayCount: number) {
  return addDays(getLocalDate(new Date(), PAKISTAN_UTC_OFFSET_MINUTES), dayCount);
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getTimelineRow(page: Page, title: string) {
  return page.getByRole('listitem').filter({ hasText: title });
}

export async function expectStage(page: Page, stage: string) {
  await expect(page.getByRole('heading', { name: stage, exact: true })).toBeVisible();
}
