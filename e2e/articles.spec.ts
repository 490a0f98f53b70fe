import { anArticle } from '@jodi/railway/test';
import { writeFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { watchOpenedTabs } from './support/opened-tabs';

const INFO = '/articles?kind=info';

test('acceptance 6: in Telugu, an untranslated article shows in English', async ({
  server,
  rider,
  page,
}) => {
  await server.operator('PUT', '/articles/lost', {
    kind: 'info',
    title: { en: 'Lost property' },
    bodyMd: { en: 'Ask at the counter.' },
  });
  await rider.store('settings', { language: 'te' });
  await rider.open('/info');
  await expect(rider.button(/^లగేజీ/)).toBeVisible();

  await rider.button(/^Lost property/).click();
  await expect(page.getByRole('article')).toContainText('Ask at the counter.');
});

test("an operator's edit and withdrawal reach the open app", async ({
  server,
  rider,
  page,
}) => {
  await rider.open('/info');
  await expect(rider.button(/^Refunds/)).toBeVisible();

  const text = await server.ops('article', 'show', 'luggage');
  const file = test.info().outputPath('luggage.md');
  await writeFile(file, text.replace('35 kg', '45 kg'));
  await server.ops(
    'article',
    'publish',
    'luggage',
    file,
    '--translations=drop',
  );
  await server.ops('article', 'withdraw', 'refunds');

  await rider.button(/^Luggage/).press('Enter');
  await expect(page.getByRole('article')).toContainText('carry 45 kg free');
  await expect(page.getByRole('row', { name: 'Sleeper 40 80' })).toBeVisible();

  await rider.button('Back').press('Enter');
  await expect(rider.button(/^Luggage.*45 kg/)).toBeVisible();
  await expect(rider.button(/^Refunds/)).toBeHidden();
});

test('with the server down, a restart shows the saved copy', async ({
  rider,
  page,
  site,
}) => {
  site.rows['/articles?kind=ticket-machines'] = [
    anArticle('Machines', 'Pay by UPI.'),
  ];
  await rider.open('/ticket-machines');
  await expect(page.getByText('Pay by UPI.')).toBeVisible();

  site.answer = (_path, response) => response.writeHead(500).end();
  await page.reload();
  await expect(page.getByText(/^Saved copy from/)).toBeVisible();
  await expect(page.getByText('Pay by UPI.')).toBeVisible();
});

test('HTML stays text, no image loads, and only https and tel are links', async ({
  rider,
  page,
  site,
}) => {
  const opened = await watchOpenedTabs(page);
  const html = '<img src="/api/raw.png">';
  site.rows[INFO] = [
    anArticle(
      'Notice',
      `${html}\n\n![A map](${site.url}/api/map.png)\n\n[Old](http://old.invalid) [Home](/) [Call](tel:139) [New](https://new.invalid)`,
    ),
  ];
  await rider.open('/info/notice');

  await expect(page.getByText(html)).toBeVisible();
  await expect(page.getByText('A map')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['Call', 'New']);

  await page.getByRole('link', { name: 'New' }).press('Enter');
  await expect.poll(() => opened).toEqual(['https://new.invalid/']);
  expect(site.requests.filter((path) => path.endsWith('.png'))).toEqual([]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the articles meet WCAG AA in ${colorScheme}`, async ({
    server: _server,
    rider,
    page,
    site,
  }) => {
    await page.emulateMedia({ colorScheme });
    for (const [link, words] of Object.entries({
      '/info': 'Wheelchairs and access',
      '/info/luggage': 'Sleeper',
      '/info/helplines': 'RailMadad',
      '/ticket-machines': 'Begumpet',
    })) {
      await page.goto(site.url + link);
      await expect(page.getByText(words)).toBeVisible();
      expect(await rider.barriers()).toEqual([]);
    }
  });
}
