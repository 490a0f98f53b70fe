import { expect, test } from './support/fixtures';

test('acceptance 2: the same station twice disables Show and says why', async ({
  page,
  rider,
}) => {
  await rider.open('/live');
  await rider.pick('From', 'Begumpet');
  await rider.pick('To', 'Begumpet');

  await expect(rider.button('Show')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText(
    'Choose two different stations',
  );
});
