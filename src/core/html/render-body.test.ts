import { buildPng, PNG_BYTES, PNG_DATA_URI } from '../../../test/html/images';
import { renderHtml } from '../../../test/html/render';
import { MAX_EMBEDDED_IMAGE_BYTES } from './render-body';

const IMAGE_URL = 'https://cdn.example.com/a.png';

describe('images', () => {
  it('embeds an inline image by its percent-encoded Content-ID', () => {
    const body = renderHtml('<img src="CID:logo%40example">', { 'logo@example': PNG_BYTES });
    expect(body.html).toBe(`<img src="${PNG_DATA_URI}">`);
    expect([...body.embeddedContentIds]).toEqual(['logo@example']);
  });

  it.each([
    `<img src="${IMAGE_URL}">`,
    `<img srcset="${IMAGE_URL} 2x">`,
    `<table background="${IMAGE_URL}">`,
    `<p style="background:#eee url('${IMAGE_URL}') no-repeat">`,
  ])('embeds the archived image of %s', (html) => {
    expect(renderHtml(html, { [IMAGE_URL]: PNG_BYTES }).html).toContain(PNG_DATA_URI);
  });

  it('keeps a raster data URI', () => {
    expect(renderHtml(`<img src="${PNG_DATA_URI}">`).html).toContain(PNG_DATA_URI);
  });

  it('removes what follows the base64 digits of a data URI', () => {
    expect(renderHtml(`<img src='data:image/png;base64,AA"><b>'>`).html).toBe(
      '<img src="data:image/png;base64,AAb">',
    );
  });

  it('does not embed content that is not a raster image', () => {
    const body = renderHtml('<img src="cid:a">', { a: new TextEncoder().encode('<svg/>') });
    expect(body.html).not.toContain('data:');
    expect(body.omittedImageCount).toBe(1);
  });

  it('shows the alternative text of a missing image in a placeholder', () => {
    expect(
      renderHtml(`<img src="${IMAGE_URL}" alt="A <b>" width="300" height="200">`).html,
    ).toMatch(/^<span [^>]*data-placeholder="large">A &lt;b&gt;<\/span>$/);
  });

  it('reports each missing URL once', () => {
    const body = renderHtml(`<img src="${IMAGE_URL}"><img src="${IMAGE_URL}#b">`);
    expect([...body.missingUrls]).toEqual([IMAGE_URL]);
  });

  it('neither shows nor reports a tracking pixel', () => {
    const body = renderHtml(`<img src="${IMAGE_URL}" width="1" height="1">`);
    expect(body.html).toBe('');
    expect(body.missingUrls.size).toBe(0);
  });

  it('counts every use of an image toward the total size limit', () => {
    const image = buildPng(MAX_EMBEDDED_IMAGE_BYTES * 0.4);
    const body = renderHtml('<img src="cid:a">'.repeat(1000), { a: image });
    expect(body.html.split('<img ')).toHaveLength(3);
    expect(body.omittedImageCount).toBe(1);
  });
});
