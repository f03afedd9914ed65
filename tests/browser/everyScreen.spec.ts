import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./fixtures";
import { findLayoutFaults, openWithTextScale } from "./layoutFaults";
import { tour } from "./tour";

const START = "/?today=2027-12-10";
const SETTLE_MS = 400;

test.describe.configure({ timeout: 300_000 });

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds nothing serious on any screen, ${colorScheme}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto(START);
    await tour(app, async (screen) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `test-results/screens/${colorScheme}/${screen}.png` });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
      expect.soft(serious, screen).toEqual([]);
    });
  });
}

const LAYOUTS = {
  small: { width: 320, height: 568, textScale: 1 },
  tablet: { width: 820, height: 1180, textScale: 1 },
  "large-text": { width: 390, height: 844, textScale: 2 },
  "small-large-text": { width: 320, height: 568, textScale: 2 },
};

for (const [layout, { textScale, ...viewport }] of Object.entries(LAYOUTS)) {
  test(`nothing is clipped, unnamed or too small to tap: ${layout}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await openWithTextScale(page, START, textScale);
    await tour(app, async (screen) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `test-results/screens/${layout}/${screen}.png` });
      expect.soft(await page.evaluate(findLayoutFaults), screen).toEqual([]);
    });
  });
}

test("the whole journey works offline once loaded, and asks nothing of another host", async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on("request", (request) => requests.push(request.url()));
  await page.goto(START, { waitUntil: "networkidle" });
  await context.setOffline(true);
  const failures = [];
  context.on("requestfailed", (request) => failures.push(request.url()));
  await tour(app, async () => undefined);

  const overNetwork = (addresses) => addresses.filter((address) => !/^(data|blob):/.test(address));
  expect(new Set(overNetwork(requests).map((address) => new URL(address).origin))).toEqual(
    new Set([baseURL]),
  );
  expect(overNetwork(failures)).toEqual([]);
});
