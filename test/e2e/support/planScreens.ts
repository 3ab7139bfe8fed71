import { expect, type Page } from '@playwright/test';
import type { PlanFields } from '../../../src/domain/planForm';
import { buildPlanData } from '../../builders';

/** A plan's card or row on the Plans tab. */
export function getPlanCard(page: Page, title: string) {
  return page.getByRole('button', { name: `${title},` });
}

export async function openPlanForm(page: Page, title: string, kind: 'Plan' | 'Reunion' = 'Plan') {
  await page.getByRole('button', { name: 'Add a plan' }).tap();
  await page.getByRole('radio', { name: kind }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

export async function searchTimeZones(page: Page, query: string) {
  await page.getByRole('button', { name: 'Time zone' }).tap();
  await page.getByRole('textbox', { name: 'Search by city or country' }).fill(query);
}

export async function submitSheet(page: Page, label: string) {
  await page.getByRole('button', { name: label, exact: true }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Stores a plan without using the form, and returns its id. */
export function seedPlan(page: Page, fields: Partial<PlanFields> = {}) {
  return page.evaluate((data) => {
    const { store } = window.twoglow.runtime;
    return store.createRecord('plan', { ...data, ownerDeviceId: store.getDeviceId() });
  }, buildPlanData(fields));
}
