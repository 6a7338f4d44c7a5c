import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { Page } from 'playwright-core';
import { collectConsoleErrors } from './support/browser';
import { findAccessibilityFaults, findLayoutFaults, waitUntilSettled } from './support/inspection';
import { setUpBrowser } from './support/testSetup';

const FAULTY_LAYOUTS = [
  {
    fault: 'text cut off at the side',
    expected: /^clipped text/,
    html: '<p style="width: 40px; overflow: hidden; white-space: nowrap">Sesame chicken</p>',
  },
  {
    fault: 'text cut off at the bottom',
    expected: /^clipped text/,
    html: '<p style="width: 80px; height: 20px; overflow: hidden">Sesame chicken bowl</p>',
  },
  {
    fault: 'text that leaves its card',
    expected: /^clipped text/,
    html: '<p style="width: 20px; background: silver">Chicken</p>',
  },
  {
    fault: 'text that leaves the window',
    expected: /^clipped text/,
    html: '<p style="margin-left: 370px">Chicken</p>',
  },
  {
    fault: 'a placeholder wider than its field',
    expected: /^clipped text/,
    html: '<input style="width: 50px; height: 50px" placeholder="Meal or ingredient">',
  },
  {
    fault: 'a collapsed scroll area',
    expected: /^clipped text/,
    html: '<div style="height: 30px; overflow: auto"><p style="height: 200px">Chicken</p></div>',
  },
  {
    fault: 'two texts drawn over each other',
    expected: /^overlapping text/,
    html: '<div>Chicken</div><div style="margin-top: -16px">Salmon</div>',
  },
  {
    fault: 'a word split across lines',
    expected: /^split word: "Frühstück"/,
    html: '<p style="width: 40px; overflow-wrap: anywhere">Frühstück</p>',
  },
  {
    fault: 'a translation key in a text',
    expected: /^missing translation/,
    html: '<p>plan.addMeal</p>',
  },
  {
    fault: 'a translation key in an aria-label',
    expected: /^missing translation/,
    html: '<nav aria-label="tabs.plan">Plan</nav>',
  },
  {
    fault: 'an unfilled placeholder',
    expected: /^missing translation/,
    html: '<p>{{count}} meals</p>',
  },
  {
    fault: 'a 43 pt touch target',
    expected: /^small touch target/,
    html: '<div role="button" style="width: 80px; height: 43px">Add</div>',
  },
];

const VALID_LAYOUTS = [
  {
    layout: 'text that scrolling reaches',
    html: '<div style="height: 100px; overflow: hidden auto"><p style="margin-top: 900px">Chicken</p></div>',
  },
  {
    layout: 'line breaks at a space, a hyphen and a soft hyphen',
    html: '<p style="width: 1px">High-protein Früh&shy;stück</p>',
  },
  {
    layout: 'a 44 pt touch target',
    html: '<div role="button" style="width: 44px; height: 44px">Add</div>',
  },
];

async function showHtml(page: Page, html: string): Promise<Page> {
  const document = `<html lang="en"><title>Detector fixture</title><main>${html}</main></html>`;
  await page.goto(`data:text/html;charset=utf-8,${encodeURIComponent(document)}`);
  return page;
}

void describe('detectors', () => {
  const openTestPage = setUpBrowser();

  for (const { fault, expected, html } of FAULTY_LAYOUTS) {
    void it(`report ${fault}`, async context => {
      const faults = await findLayoutFaults(await showHtml(await openTestPage(context), html));
      assert.match(faults.join('\n'), expected);
    });
  }

  for (const { layout, html } of VALID_LAYOUTS) {
    void it(`accept ${layout}`, async context => {
      assert.deepEqual(
        await findLayoutFaults(await showHtml(await openTestPage(context), html)),
        [],
      );
    });
  }

  void it('report low contrast', async context => {
    const page = await showHtml(
      await openTestPage(context),
      '<p style="color: silver">Chicken</p>',
    );
    assert.match((await findAccessibilityFaults(page)).join('\n'), /^axe color-contrast/);
  });

  void it('report a button without a name', async context => {
    const page = await showHtml(await openTestPage(context), '<button></button>');
    assert.match((await findAccessibilityFaults(page)).join('\n'), /^axe button-name/);
  });

  void it('report a console error and an uncaught exception', async context => {
    const page = await openTestPage(context);
    const errors = collectConsoleErrors(page);
    await showHtml(page, '<script>console.error("logged"); throw new Error("thrown")</script>');
    await waitUntilSettled(page);
    assert.match(errors.join('\n'), /^console error: logged.*\nconsole error: uncaught thrown$/);
  });
});
