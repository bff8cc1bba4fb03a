import { nodeEncoding } from '../../dev/node/encoding';
import { buildDocument, type DocumentOptions } from '../../src/core/html/build-document';
import { renderBody } from '../../src/core/html/render-body';
import { completeSteps } from '../../src/core/steps';

export const DARK_COLORS = {
  background: '#161C1A',
  text: '#ECF1EF',
  secondaryText: '#9FADA8',
  link: '#62D2B6',
  fill: '#262E2B',
};

/** `images` is keyed by URL or Content-ID. */
export function renderHtml(html: string, images: Record<string, Uint8Array> = {}) {
  const imageMap = new Map(Object.entries(images));
  const getImage = (reference: string) => imageMap.get(reference) ?? null;
  const provider = { getInlineImage: getImage, getRemoteImage: getImage };
  return completeSteps(renderBody([{ isHtml: true, text: html }], provider, nodeEncoding));
}

export function renderDocument(html: string, options: Partial<DocumentOptions> = {}): string {
  return buildDocument(renderHtml(html), {
    themeColors: DARK_COLORS,
    fontScale: 1,
    topInset: 0,
    bottomInset: 0,
    ...options,
  });
}
