import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { Page } from 'playwright-core';
import { collectConsoleErrors } from './support/browser';
import {
  findAccessibilityFaults,
  findLayoutFaults,
  findYogaFaults,
  waitUntilSettled,
} from './support/inspection';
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

/** The base styles that react-native-web gives a View (`div`), a Text (`p`) and a ScrollView. */
const VIEW_STYLES = `<style>
  div, p { position: relative; box-sizing: border-box; margin: 0; font: 16px/20px sans-serif }
  div { display: flex; flex-direction: column; flex-shrink: 0; align-content: flex-start;
    min-width: 0; min-height: 0 }
  .row { flex-direction: row }
  .scroll { flex-grow: 1; flex-shrink: 1; overflow: hidden auto; scrollbar-width: none }
  .scroll.row { overflow: auto hidden }
</style>`;

const LONG_TEXT = 'Sesame chicken bowl with broccoli, rice and spring onions';

const YOGA_DIFFERENCES = [
  {
    difference: 'flexGrow in a column of no set width',
    expected: /^Yoga difference: "Add" is \d+ x 400 pt .* in Yoga and \d+ x 20 pt .* in CSS/,
    html: '<div style="align-self: center"><div style="flex-grow: 1"><p>Add</p></div></div>',
  },
  {
    difference: 'flexGrow in a row of no set width',
    expected: /^Yoga difference: "Add" is 300 x 20 pt .* in Yoga and \d\d x 20 pt .* in CSS/,
    html: '<div class="row" style="align-self: center"><p style="flex-grow: 1">Add</p></div>',
  },
  {
    difference: 'a percentage in a horizontal ScrollView',
    expected: /^Yoga difference: "Sesame chicken/,
    html: `<div class="scroll row"><div class="row">
      <div style="max-width: 100%"><p>${LONG_TEXT}</p></div></div></div>`,
  },
  {
    difference: 'aspectRatio beside a margin',
    expected: /^Yoga difference: "Photo" is .* in Yoga and 300 x 150 pt .* in CSS/,
    html: '<div style="aspect-ratio: 2; margin-bottom: 24px"><p>Photo</p></div>',
  },
  {
    difference: 'a lone child with flexGrow and flexShrink, which Yoga does not wrap',
    expected: /^Yoga difference: "Sesame chicken/,
    html: `<div class="row" style="flex-wrap: wrap">
      <p style="flex-grow: 1; flex-shrink: 1">${LONG_TEXT}</p><p>500 kcal</p></div>`,
  },
  {
    difference: 'flex: 1 in a column of no set height',
    expected: /^Yoga difference: "Chicken" is 300 x 0 pt .* in Yoga and 300 x 20 pt .* in CSS/,
    html: '<div><div style="flex: 1"><p>Chicken</p></div></div>',
  },
  {
    difference: 'a text that shrinks only in CSS',
    expected: /inside it, "Sesame chicken.*" is 300 x 40 pt .* in Yoga and 200 x/,
    html: `<div class="row"><div style="width: 100px"></div><p>${LONG_TEXT}</p></div>`,
  },
];

const YOGA_MATCHES = [
  {
    layout: 'a text with flexShrink',
    html: `<div class="row"><div style="width: 100px"></div>
      <p style="flex-shrink: 1">${LONG_TEXT}</p></div>`,
  },
  {
    layout: 'content that is taller than its ScrollView',
    html: '<div class="scroll"><div><div style="height: 900px"></div><p>Chicken</p></div></div>',
  },
  {
    layout: 'content that is wider than its horizontal ScrollView',
    html: `<div class="scroll row"><div class="row"><p>${LONG_TEXT}</p></div></div>`,
  },
  {
    layout: 'texts of two sizes on one baseline',
    html: `<div class="row" style="align-items: baseline">
      <p style="font: 32px/60px sans-serif">58</p><p>g</p></div>`,
  },
  {
    layout: 'a transformed view',
    html: '<div style="transform: translateY(50px) scale(2)"><p>Chicken</p></div>',
  },
  {
    layout: 'another split of a row between views that grow from minWidth',
    html: `<div class="row"><div style="flex-grow: 1; min-width: 45%"><p>Method</p></div>
      <div style="flex-grow: 1; min-width: 45%"><p>All ingredients</p></div></div>`,
  },
];

async function showHtml(page: Page, html: string): Promise<Page> {
  const document = `<html lang="en"><title>Detector fixture</title><main>${html}</main></html>`;
  await page.goto(`data:text/html;charset=utf-8,${encodeURIComponent(document)}`);
  return page;
}

/** Shows `html` inside a View of 300 x 400 pt. */
function showViews(page: Page, html: string): Promise<Page> {
  return showHtml(page, `${VIEW_STYLES}<div style="width: 300px; height: 400px">${html}</div>`);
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

  for (const { difference, expected, html } of YOGA_DIFFERENCES) {
    void it(`report ${difference}`, async context => {
      const faults = await findYogaFaults(await showViews(await openTestPage(context), html));
      assert.match(faults.join('\n'), expected);
    });
  }

  for (const { layout, html } of YOGA_MATCHES) {
    void it(`accept ${layout}`, async context => {
      const faults = await findYogaFaults(await showViews(await openTestPage(context), html));
      assert.deepEqual(faults, []);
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
