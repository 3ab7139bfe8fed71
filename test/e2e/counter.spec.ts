import { DESIGN_TIME } from './support/deviceOptions';
import { expect, test } from './support/fixtures';

test('acceptance 02: four taps cycle the counter back to days', async ({ openDevice }) => {
  const { page } = await openDevice({ data: 'couple', startTime: DESIGN_TIME });
  const counterLabels = [
    /^982 days together/,
    /^140 weeks together/,
    /^32 months together/,
    /^2 years,? 8 months/,
  ];

  for (const name of counterLabels) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByRole('button', { name: /^982 days together/ })).toBeVisible();
});
