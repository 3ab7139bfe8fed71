import { pickDate } from './support/calendar';
import { DESIGN_TIME } from './support/deviceOptions';
import { expect, test } from './support/fixtures';

const DATE_400_DAYS_AGO = '2025-12-05';

test('acceptance 01: a start date 400 days ago shows 400 days and the cotton anniversary', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ startTime: DESIGN_TIME });

  await pickDate(page, DATE_400_DAYS_AGO);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: /^400 days together/ })).toBeVisible();
  const anniversaryCard = page.getByRole('button', { name: /Next anniversary/ });
  await expect(anniversaryCard).toContainText('Cotton');
  await expect(anniversaryCard).toContainText('2 years');
});

test('acceptance 03: the calendar offers no later year and no future day', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ startTime: DESIGN_TIME });
  const lastYear = page.getByRole('group', { name: 'Years' }).getByRole('button').last();

  await page.getByRole('button', { name: 'Year: 2027' }).click();
  await expect(lastYear).toHaveText('2027');
  await expect(lastYear).toBeInViewport();
  await lastYear.click();

  await expect(page.getByRole('button', { name: '9 January 2027', exact: true })).toBeEnabled();
  await expect(page.getByRole('button', { name: '10 January 2027' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Next month' })).toBeDisabled();
});
