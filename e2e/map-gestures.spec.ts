import { india } from '@jodi/railway/test';
import { expect, test } from './support/fixtures';
import { aMap } from './support/map';

test('the buttons, the wheel, a double click and the keys all move the map', async ({
  page,
  rider,
}) => {
  const map = aMap(page);
  await rider.open('/map');
  const span = await map.span();
  const zoom = () => expect.poll(async () => (await map.span()) / span);

  await rider.button('Zoom in').click();
  await zoom().toBeCloseTo(2);
  await rider.button('Zoom out').click();
  await zoom().toBeCloseTo(1, 4);

  const begumpet = await map.middleOf(map.station('BMT'));
  await page.mouse.dblclick(begumpet.x, begumpet.y);
  await zoom().toBeCloseTo(2, 4);
  await page.mouse.wheel(0, -300);
  await zoom().toBeCloseTo(4);
  await map.expectAt('BMT', begumpet);
  await expect(page.getByRole('dialog')).toBeHidden();

  await map.picture.press('ArrowRight');
  await map.expectAt('BMT', { x: begumpet.x - 120 });
  await map.picture.press('-');
  await zoom().toBeCloseTo(2);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms in between the fingers, and names more stations', async ({
    context,
    page,
    rider,
  }) => {
    const map = aMap(page);
    await rider.open('/map');
    await expect(page.getByTestId('label-SC')).toBeVisible();
    await expect(page.getByTestId('label-NCHS')).toBeHidden();
    const span = await map.span();
    const { x, y } = await map.middleOf(map.station('BMT'));

    const screen = await context.newCDPSession(page);
    for (let gap = 20; gap <= 160; gap += 4) {
      await screen.send('Input.dispatchTouchEvent', {
        type: gap === 20 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { x, y: y - gap },
          { x, y: y + gap },
        ],
      });
    }
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });

    await expect(page.getByTestId('label-NCHS')).toBeVisible();
    expect(await map.span()).toBeGreaterThan(3 * span);
    const after = await map.middleOf(map.station('BMT'));
    expect(Math.hypot(after.x - x, after.y - y)).toBeLessThan(30);
  });
});

test('on a slow phone the map follows a drag without React drawing anything', async ({
  context,
  page,
  rider,
}) => {
  // React tells its developer tools of each commit, in a release too.
  await page.addInitScript(`commits = 0;
    __REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true, inject() {}, onCommitFiberRoot() { commits++ },
    }`);
  const map = aMap(page);
  await rider.open('/map');
  await page.clock.setFixedTime(india('18:00'));
  await expect(page.getByTestId('label-SC')).toBeVisible();
  const cpu = await context.newCDPSession(page);
  await cpu.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  await page.mouse.move(300, 500);
  await page.mouse.down();
  await page.mouse.move(260, 500, { steps: 4 });
  const { x } = await map.middleOf(map.station('BMT'));
  const before = await page.evaluate<number>('commits');
  await page.mouse.move(60, 500, { steps: 100 });
  await map.expectAt('BMT', { x: x - 200 });

  expect(before).toBeGreaterThan(0);
  // A poll of the trains may fall within the drag.
  expect((await page.evaluate<number>('commits')) - before).toBeLessThan(10);
});

for (const locale of ['en', 'hi', 'te']) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test('no name covers another or is cut short, at any zoom', async ({
      page,
      rider,
    }) => {
      const map = aMap(page);
      const spoilt = () =>
        map.labels.evaluateAll((labels) => {
          const boxes = labels.map((label) => label.getBoundingClientRect());
          const covers = (a: DOMRect) =>
            boxes.some(
              (b) =>
                a !== b &&
                a.left < b.right &&
                b.left < a.right &&
                a.top < b.bottom &&
                b.top < a.bottom,
            );
          const isCut = (part: Element) => part.scrollWidth > part.clientWidth;
          return labels
            .filter(
              (label, index) =>
                covers(boxes[index]!) ||
                [...label.querySelectorAll('*')].some(isCut),
            )
            .map((label) => label.textContent);
        });

      await rider.open('/map');
      await expect(page.getByTestId('label-SC')).toBeVisible();
      const span = await map.span();
      for (const zoom of [1, 2, 4, 8]) {
        await expect
          .poll(async () => (await map.span()) / span)
          .toBeCloseTo(zoom);
        await expect.poll(spoilt).toEqual([]);
        await page.getByRole('img', { name: 'MMTS' }).press('+');
      }
      await expect(map.labels).toHaveCount(53);
    });
  });
}
