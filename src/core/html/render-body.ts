import type { Encoding } from '../ports/encoding';
import type { Steps } from '../steps';
import type { ImageSource } from './image-source';
import { toImageDataUri } from './image-type';
import type { RenderContext } from './render-context';
import { renderPlainText } from './render-plain-text';
import { type SanitizedHtml, sanitizeHtml } from './sanitize-html';

/** The document crosses to the web view as one string. Each use of an image counts. */
export const MAX_EMBEDDED_IMAGE_BYTES = 10 * 1024 * 1024;

interface TextPart {
  isHtml: boolean;
  text: string;
}

/** Each method returns null if the message has no such image. */
export interface ImageProvider {
  getInlineImage(contentId: string): Uint8Array | null;
  getRemoteImage(url: string): Uint8Array | null;
}

export interface RenderedBody extends SanitizedHtml {
  layoutWidth: number;
  hasOwnColors: boolean;
  /** The inline images that the body shows. */
  embeddedContentIds: Set<string>;
  /** The remote images for which the provider returned nothing. */
  missingUrls: Set<string>;
  /** The images that exceeded `MAX_EMBEDDED_IMAGE_BYTES`, or inline ones that are unavailable. */
  omittedImageCount: number;
}

function createImageEmbedder(images: ImageProvider, encoding: Encoding) {
  const embeddedContentIds = new Set<string>();
  const missingUrls = new Set<string>();
  const omittedReferences = new Set<string>();
  let remainingBytes = MAX_EMBEDDED_IMAGE_BYTES;

  function resolveImage(source: ImageSource): string | null {
    if (source.type === 'data') return source.dataUri;

    const isRemote = source.type === 'remote';
    const reference = isRemote ? source.url : source.contentId;
    if (omittedReferences.has(reference)) return null;

    const bytes = isRemote ? images.getRemoteImage(reference) : images.getInlineImage(reference);
    const dataUri = bytes && bytes.length <= remainingBytes && toImageDataUri(bytes, encoding);
    if (!dataUri) {
      if (isRemote && !bytes) missingUrls.add(reference);
      else omittedReferences.add(reference);
      return null;
    }
    remainingBytes -= bytes.length;
    if (!isRemote) embeddedContentIds.add(reference);
    return dataUri;
  }

  return { resolveImage, embeddedContentIds, missingUrls, omittedReferences };
}

/** Renders the text parts of a message as one safe body, independent of theme and screen size. */
export function* renderBody(
  parts: TextPart[],
  images: ImageProvider,
  encoding: Encoding,
): Steps<RenderedBody> {
  const embedder = createImageEmbedder(images, encoding);
  const context: RenderContext = {
    resolveImage: embedder.resolveImage,
    layoutWidth: 0,
    hasOwnColors: false,
  };
  const fragments: SanitizedHtml[] = [];
  for (const { isHtml, text } of parts) {
    fragments.push(
      isHtml
        ? yield* sanitizeHtml(text, context)
        : { html: yield* renderPlainText(text), css: '', bodyAttributes: '' },
    );
  }

  return {
    html: fragments.map((fragment) => fragment.html).join('<br>'),
    css: fragments.map((fragment) => fragment.css).join(''),
    bodyAttributes: fragments.find((fragment) => fragment.bodyAttributes)?.bodyAttributes ?? '',
    layoutWidth: context.layoutWidth,
    hasOwnColors: context.hasOwnColors,
    embeddedContentIds: embedder.embeddedContentIds,
    missingUrls: embedder.missingUrls,
    omittedImageCount: embedder.omittedReferences.size,
  };
}
