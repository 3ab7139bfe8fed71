import { expect, test } from './support/fixtures';

// A browser has no on-screen keyboard, so a lower window shrinks the sheet's container instead.
test('a form keeps its button visible when its container shrinks', async ({ openDevice }) => {
  const { page } = await openDevice({ data: 'couple', path: '/story' });
  const submitButton = page.getByRole('button', { name: 'Add to Our Story' });
  await page.getByRole('button', { name: 'Add a moment' }).click();
  await page.getByRole('textbox', { name: 'Title' }).click();

  await page.setViewportSize({ width: 390, height: 380 });

  await expect(submitButton).toBeInViewport({ ratio: 1 });
});
