import type { ImageSource } from './image-source';

/** Shared by the parts of one message. Rendering updates the two measurements. */
export interface RenderContext {
  /** Returns a data URI, or null if the image is unavailable. */
  resolveImage(source: ImageSource): string | null;
  /** The largest fixed width of any element except an image, in CSS pixels. */
  layoutWidth: number;
  /** True once the mail sets a colour other than black text or a white background. */
  hasOwnColors: boolean;
}
