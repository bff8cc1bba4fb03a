import { chromium } from 'playwright-core';

import { PNG_DATA_URI } from '../html/images';
import { renderDocument } from '../html/render';
import { findChromium } from './support/find-chromium';

const buildColumn = (id) => `<td id="${id}" width="280" style="padding:0 10px;font-size:14px">
  <img src="https://cdn.example.com/${id}.png" width="280" height="140" alt="A photo">
  <p>Read https://news.example.com/2024/a-very-long-address-that-cannot-wrap-by-itself</p></td>`;

const NEWSLETTER = `<body bgcolor="#f5f0e6" style="margin:0;min-width:600px">
  <table width="100%" cellspacing="0"><tr><td align="center" style="padding:20px">
    <table width="600" cellpadding="0" cellspacing="0" bgcolor="#ffffff">
      <tr><td colspan="2"><img id="hero" src="${PNG_DATA_URI}" width="600" height="300"></td></tr>
      <tr>${buildColumn('left')}${buildColumn('right')}</tr>
    </table>
  </td></tr></table>`;

let browser;

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromium() });
});

afterAll(() => browser.close());

async function openDocument(html, { width = 390, ...options } = {}) {
  const page = await browser.newPage({ viewport: { width, height: 700 } });
  await page.setContent(renderDocument(html, options));
  return page;
}

describe('a 600 px newsletter', () => {
  it.each([390, 414])('needs no horizontal scrolling at %i points', async (width) => {
    const page = await openDocument(NEWSLETTER, { width });

    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(width);
  });

  it('keeps the proportions of its images', async () => {
    const { width, height } = await (await openDocument(NEWSLETTER)).locator('#hero').boundingBox();

    expect(width / height).toBeCloseTo(2, 1);
  });

  it('fills the width of its page with a page-wide image', async () => {
    const page = await openDocument(NEWSLETTER.replace('padding:20px', 'padding:0'));

    expect((await page.locator('#hero').boundingBox()).width).toBe(390);
  });

  it('keeps the size of its text', async () => {
    const page = await openDocument(NEWSLETTER);

    expect(await page.evaluate('getComputedStyle(left).fontSize')).toBe('14px');
  });

  it('keeps its width on a tablet', async () => {
    const page = await openDocument(NEWSLETTER, { width: 680 });

    expect((await page.locator('#hero').boundingBox()).width).toBe(600);
  });
});

it('mail cannot remove the space under the native header', async () => {
  const html = `<style>html,body{padding:0!important;margin:0!important}</style>
    <div id="overlay" style="position:absolute;top:0">Text</div>`;
  const page = await openDocument(html, { topInset: 200 });

  expect((await page.locator('#overlay').boundingBox()).y).toBeGreaterThanOrEqual(200);
});
