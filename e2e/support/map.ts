import { expect, type Locator, type Page } from '@playwright/test';

// 48% of the default viewport's height.
const OPEN_SHEET_HEIGHT = '405px';

/** What a person sees of the Route Map, and does to it. */
export function aMap(page: Page) {
  async function middleOf(mark: Locator) {
    const box = await mark.evaluate((each) => each.getBoundingClientRect());
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }
  const station = (id: string) => page.getByTestId(`station-${id}`);

  return {
    middleOf,
    station,
    picture: page.getByRole('img', { name: /^Map of the MMTS routes/ }),
    labels: page.getByTestId(/^label-/),
    train: (trainNo: string) => page.getByTestId(`train-${trainNo}`),

    /** The network's drawn width, which gives the zoom with the least rounding error. */
    async span() {
      const [west, east] = await Promise.all([
        middleOf(station('BHEL')),
        middleOf(station('GT')),
      ]);
      return east.x - west.x;
    },

    /** A click during the opening animation can miss its target. */
    waitForOpenSheet: () =>
      expect(page.getByTestId('AnimatedView')).toHaveCSS(
        'height',
        OPEN_SHEET_HEIGHT,
      ),

    /** The next route's card overlaps the first route's rows until it has expanded. */
    async waitForExpandedRoute() {
      const lastRow = page.getByRole('button', { name: /^Ramachandrapuram/ });
      const nextRoute = page
        .getByRole('button', { name: / stations, / })
        .nth(1);
      await expect(async () => {
        const rowBox = await lastRow.boundingBox();
        const routeBox = await nextRoute.boundingBox();
        expect(routeBox?.y).toBeGreaterThan(
          rowBox ? rowBox.y + rowBox.height : Infinity,
        );
      }).toPass({ timeout: 20_000 });
    },

    async tap(mark: Locator) {
      const { x, y } = await middleOf(mark);
      await page.mouse.click(x, y);
    },

    /** Waits for a station to come to a point of the screen. */
    async expectAt(id: string, point: { x: number; y?: number }) {
      const offBy = async () => {
        const { x, y } = await middleOf(station(id));
        return Math.hypot(x - point.x, y - (point.y ?? y));
      };
      await expect.poll(offBy).toBeLessThan(4);
    },
  };
}
