import assert from 'node:assert/strict';
import path from 'node:path';
import axe from 'axe-core';
import { eventually } from '../../support/eventually.js';

// What holds on a phone too. Rules about a web page's structure and keyboard are left out.
const RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

const NARROWEST_AND_WIDEST = [320, 430];

export const viewportOf = width => ({ width, height: Math.round(width * 2.1) });

async function findFaults(rules) {
  const { violations } = await window.axe.run({
    runOnly: rules,
    resultTypes: ['violations'],
    preload: false,
  });
  // The icon library draws a question mark for a name that it does not know.
  const unknownIcons = [
    ...document.querySelectorAll('[style*=MaterialDesignIcons]'),
  ].filter(icon => icon.textContent === '?');
  // A browser draws text outside a <Text>, which has dir="auto". A phone does not.
  const looseText = [...document.querySelectorAll('div, button')]
    .filter(element => !element.closest('[dir=auto]'))
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE);
  return [
    ...looseText.map(node => `"${node.data}" is outside a <Text>`),
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ target, any, html }) => {
        const element = document.querySelector(target[0]);
        return `${id}: ${any[0]?.message} at ${element?.textContent || html}`;
      }),
    ),
    ...unknownIcons.map(
      icon =>
        `unknown icon in "${icon.parentElement.parentElement.textContent}"`,
    ),
  ];
}

export async function faultsOf(page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(findFaults, RULES);
}

/** Fails on a missing label, weak contrast, unknown icon or loose text that outlasts a fade. */
export async function checkAccessibility(page) {
  await eventually(async () => assert.deepEqual(await faultsOf(page), []), {
    timeoutMs: 15_000,
  });
}

export async function screenshot(page, file) {
  await page.evaluate(() =>
    Promise.allSettled([...document.images].map(image => image.decode())),
  );
  await page.screenshot({
    path: file,
    animations: 'disabled',
    style: '.system-notice { display: none }',
  });
}

const resize = async (page, viewport) => {
  await page.setViewportSize(viewport);
  // A part that measures itself draws again a few frames after its size changes.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 10; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });
};

const TALLEST_PICTURE = 2000;

/** How much of the frontmost screen or sheet has to be scrolled to. */
function heightOutOfView() {
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  const hidden = [...(front ?? document).querySelectorAll('div')]
    .filter(element => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter(element => !element.closest('[aria-hidden=true]'))
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hidden);
}

async function showWholeScreen(page, width) {
  const phone = viewportOf(width);
  await resize(page, phone);
  const height = phone.height + (await page.evaluate(heightOutOfView));
  if (height > phone.height) {
    await resize(page, { width, height: Math.min(height, TALLEST_PICTURE) });
  }
}

/** Checks a screen's accessibility and, when SCREENSHOT_DIR is set, pictures all of it at both widths. */
export async function checkScreen(page, name) {
  const folder = process.env.SCREENSHOT_DIR;
  if (folder) {
    const original = page.viewportSize();
    const language = await page.evaluate(() => navigator.language.slice(0, 2));
    for (const width of NARROWEST_AND_WIDEST) {
      await showWholeScreen(page, width);
      await screenshot(
        page,
        path.join(folder, `${name}.${language}.${width}.png`),
      );
    }
    await resize(page, original);
  }
  await checkAccessibility(page);
}
