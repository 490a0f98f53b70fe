import { aMovement, iso } from '@jodi/railway/test';
import { MINUTE } from '@jodi/railway/time';
import { expect, test } from './support/fixtures';

const SC = '/live/terminal?code=SC';

test('acceptance 10: a row with no platform says that none is assigned', async ({
  rider,
  page,
  site,
}) => {
  site.rows['/live/terminal?code=KCG'] = [
    aMovement('12797', '20:05', { terminalCode: 'KCG' }),
  ];
  await rider.open('/terminal');
  await page.getByRole('tab', { name: 'Kacheguda' }).click();

  await expect(page.getByLabel(/12797/)).toContainText(
    'Platform not yet assigned',
  );
  await expect(page).toHaveURL(/\/terminal\?code=KCG&kind=DEP$/);
});

test("staff's platform change reaches the screen at the next poll", async ({
  server,
  rider,
  page,
}) => {
  const charminar = page.getByLabel(/12760/);
  async function announce(command: string) {
    await server.ops('terminal', ...command.split(' '));
    await page.clock.fastForward(MINUTE);
  }
  await rider.open('/terminal?code=sc');
  await expect(charminar).toHaveAccessibleName(
    /Scheduled, Platform not yet assigned$/,
  );

  await announce('platform sc 12760 4');
  await expect(charminar).toHaveAccessibleName(/Platform 4$/);

  await announce('platform sc 12760 7');
  await expect(charminar).toHaveAccessibleName(
    /Platform 7, Changed from platform 4$/,
  );
  await expect(charminar).toContainText('Changed from platform 4');

  await announce('undo sc 12760 platform');
  await expect(charminar).toHaveAccessibleName(/Platform not yet assigned$/);
});

test('the board opens at the next train, and stays where it is scrolled', async ({
  server,
  rider,
  page,
}) => {
  await server.ops('terminal', 'departed', 'sc', '12728', '17:35');
  const departed = page.getByLabel(/12728.*Departed/);
  await rider.open('/terminal');

  await expect(page.getByLabel(/67759/).first()).toBeInViewport({ ratio: 0.9 });
  await expect(departed).not.toBeInViewport();

  await departed.scrollIntoViewIfNeeded();
  await server.ops('terminal', 'platform', 'sc', '12728', '1');
  await rider.button('Refresh').press('Enter');
  await expect(departed).toHaveAccessibleName(/Platform 1$/);
  await expect(departed).toBeInViewport();
  await expect(rider.button('Refresh')).toBeFocused();
});

test('by keyboard, a search leads to the terminal that the train uses', async ({
  server: _server,
  rider,
  page,
}) => {
  await rider.open('/terminal');
  await page.getByRole('textbox').pressSequentially('venkatadri');
  await rider.button(/12797.*Leaves from Kacheguda/).press('Enter');

  await expect(
    page.getByRole('tab', { name: 'Kacheguda', selected: true }),
  ).toBeVisible();
  await rider
    .sentences(/\d{5}/)
    .toEqual([
      'Venkatadri Express, 12797, To Chittoor, 20:05, Scheduled, Platform not yet assigned',
    ]);
});

test("a phone's keyboard does not take the focus from the search", async ({
  rider,
  page,
  site,
}) => {
  site.rows[SC] = [aMovement('12734', '18:10'), aMovement('12760', '18:25')];
  await rider.open('/terminal');
  await page.getByRole('textbox').click();
  await page.setViewportSize({ width: 390, height: 420 });
  await page.keyboard.type('12760', { delay: 100 });

  await rider.sentences(/\d{5}/).toEqual([expect.stringContaining('12760')]);
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('a refusal keeps the rows, and Retry brings new ones', async ({
  rider,
  page,
  site,
}) => {
  const { answer } = site;
  site.rows[SC] = [aMovement('12760', '18:25')];
  await rider.open('/terminal');
  await expect(page.getByLabel(/12760/)).toBeVisible();

  site.answer = (_path, response) => response.writeHead(500).end();
  await page.clock.fastForward(MINUTE);
  await expect(page.getByText('Live data unavailable')).toBeVisible();
  await expect(page.getByLabel(/12760/)).toBeVisible();

  site.answer = answer;
  site.rows[SC] = [aMovement('12760', '18:25', { status: 'CANCELLED' })];
  await rider.button('Retry').click();
  await rider.sentences(/12760/).toEqual(['Express, 12760, 18:25, Cancelled']);
});

test('at 320 px in 200% Telugu, the time and platform are whole', async ({
  rider,
  page,
  site,
}) => {
  site.rows[SC] = [
    aMovement('12783', '18:25', {
      trainName: { en: 'AC Express', te: 'విశాఖపట్నం–సికింద్రాబాద్ ఏసీ ఎక్స్‌ప్రెస్' },
      expected: iso('20:48'),
      platform: '10',
    }),
  ];
  await page.setViewportSize({ width: 320, height: 568 });
  await rider.enlargeType();
  await rider.store('settings', { language: 'te' });
  await rider.open('/terminal');

  for (const text of ['20:48', '10']) {
    const figure = page.getByText(text, { exact: true });
    await figure.scrollIntoViewIfNeeded();
    await expect(figure).toBeInViewport({ ratio: 1 });
    const lines = await figure.evaluate(
      (node) =>
        node.clientHeight / parseFloat(getComputedStyle(node).lineHeight),
    );
    expect(lines).toBe(1);
  }
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every kind of row meets WCAG AA in ${colorScheme}`, async ({
    rider,
    page,
    site,
  }) => {
    site.rows[SC] = [
      aMovement('10001', '17:40', { expected: iso('17:40') }),
      aMovement('10002', '17:50', { status: 'DEPARTED', platform: '1' }),
      aMovement('10003', '18:10', { expected: iso('18:10'), platform: '2' }),
      aMovement('10004', '18:20', {
        expected: iso('18:45'),
        platform: '7',
        previousPlatform: '4',
      }),
      aMovement('10005', '19:00', { status: 'CANCELLED' }),
    ];
    await page.emulateMedia({ colorScheme });
    await rider.open('/terminal');

    await rider.sentences(/\d{5}/).toHaveLength(5);
    expect(await rider.barriers()).toEqual([]);
  });
}
