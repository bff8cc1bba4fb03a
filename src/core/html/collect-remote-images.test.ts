import fc from 'fast-check';

import { renderHtml } from '../../../test/html/render';
import { completeSteps } from '../steps';
import { collectRemoteImageUrls } from './collect-remote-images';

const URL_A = 'https://cdn.example.com/a.png';

const REFERENCES = [
  `<img src="${URL_A}">`,
  '<img src="//cdn.example.com/a.png#fragment">',
  `<img srcset="${URL_A} 1x, https://cdn.example.com/b.png 2x">`,
  `<img src="${URL_A}" width="600" height="1">`,
  `<table><tr><td background="${URL_A}">`,
  `<div style="background-image:URL(${URL_A})">`,
  `<style>@media screen{.hero{background:url("${URL_A}")}}</style>`,
];
const IGNORED_REFERENCES = [
  `<img src="${URL_A}" width="1" height="1">`,
  `<img src="${URL_A}" style="width:1px;height:1px">`,
  `<img src="${URL_A}" height="0">`,
  `<img src="${URL_A}" style="display:none">`,
  `<style>@font-face{src:url(${URL_A})}</style>`,
  `<template><img src="${URL_A}"></template>`,
  `<!--[if mso]><img src="${URL_A}"><![endif]-->`,
  '<img src="cid:a"><img src="file:///a.png"><img src="a.png">',
];

describe('collectRemoteImageUrls', () => {
  it.each(REFERENCES)('finds the image of %s', (html) => {
    expect(completeSteps(collectRemoteImageUrls(html))).toEqual([URL_A]);
  });

  it.each(IGNORED_REFERENCES)('ignores %s', (html) => {
    expect(completeSteps(collectRemoteImageUrls(html))).toEqual([]);
  });

  it('finds exactly the URLs that the viewer would report as missing', () => {
    const references = fc.array(fc.constantFrom(...REFERENCES, ...IGNORED_REFERENCES));
    fc.assert(
      fc.property(references, (fragments) => {
        const html = fragments.map((text, index) => text.replace('a.png', `${index}.png`)).join('');
        expect(completeSteps(collectRemoteImageUrls(html))).toEqual([
          ...renderHtml(html).missingUrls,
        ]);
      }),
      { seed: 1 },
    );
  });
});
