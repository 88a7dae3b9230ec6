import { expect, type Page } from '@playwright/test';
import { addDays, getLocalDate } from '../../../domain/dates';
import { PAKISTAN_UTC_OFFSET_MINUTES } from '../../support/geography';

/** The date at the factories' shop, `dayCount` days from today. */
export function getShopDate(dayCount: number) {
  return addDays(getLocalDate(new Date(), PAKISTAN_UTC_OFFSET_MINUTES), dayCount);
}

export function getTimelineRow(page: Page, title: string) {
  return page.getByRole('listitem').filter({ hasText: title });
}

export async function expectStage(page: Page, stage: string) {
  await expect(page.getByRole('heading', { name: stage, exact: true })).toBeVisible();
}
