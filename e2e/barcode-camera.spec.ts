import { testWithCameraOn } from './support/fake-camera';
import { button, field } from './support/locators';
import { expect } from './support/test';

const test = testWithCameraOn('3017620422003');

test('Acceptance 6: a scanned product prefills the meal, and offline it is queued', async ({
  app,
  page,
  context,
}) => {
  await app.start({ path: '/log' });
  await button(page, 'Scan a barcode').click();
  await expect(field(page, 'Name')).toHaveValue('Nutella (Ferrero)');
  await expect(field(page, 'Portion (g)')).toHaveValue('15');
  await expect(field(page, 'Energy (kcal)')).toHaveValue('81');
  await expect(page.getByText('Open Food Facts (openfoodfacts.org)')).toBeVisible();
  await button(page, 'Save meal').click();
  await expect(page.getByTestId('total-kcal')).toHaveText('81 kcal');

  await context.setOffline(true);
  await button(page, 'Scan a barcode').click();
  await expect(page.getByText('Barcode queued')).toBeVisible();
  await expect(button(page, /Barcode 3017620422003/)).toHaveCount(1);

  await context.setOffline(false);
  await expect(page.getByTestId('total-kcal')).toHaveText('162 kcal');
  await expect(page.getByText('Barcode queued')).toBeHidden();
  expect(app.server.requestsTo('foodByBarcode')).toHaveLength(2);
});
