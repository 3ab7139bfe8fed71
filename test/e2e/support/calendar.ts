import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';

/** Selects `date` (`YYYY-MM-DD`) in the visible calendar, through its year and month lists. */
export async function pickDate(page: Page, date: string): Promise<void> {
  const dateTime = DateTime.fromISO(date, { locale: 'en-GB' });
  const buttonNames = [
    /^Year: /,
    dateTime.toFormat('yyyy'),
    /^Month: /,
    dateTime.toFormat('MMMM'),
    dateTime.toFormat('d MMMM yyyy'),
  ];
  for (const name of buttonNames) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}
