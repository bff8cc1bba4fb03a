import { escapeUTF8 } from 'entities/escape';

/** None of these holds a URL or a script. `href`, `src` and `style` are rebuilt, never copied. */
const COPIED_ATTRIBUTES = new Set(
  `align border bordercolor cellpadding cellspacing class clear colspan dir face hspace id lang
  noshade open reversed rowspan rules scope size span start type valign value
  vspace`.split(/\s+/),
);

/** Serializes the allowed `sourceAttributes`, then each of `rebuiltAttributes` that has a value. */
export function writeAttributes(
  sourceAttributes: Record<string, string>,
  rebuiltAttributes: Record<string, string | undefined>,
): string {
  let html = '';
  for (const [name, value] of Object.entries(sourceAttributes)) {
    if (COPIED_ATTRIBUTES.has(name)) html += ` ${name}="${escapeUTF8(value)}"`;
  }
  for (const [name, value] of Object.entries(rebuiltAttributes)) {
    if (value) html += ` ${name}="${escapeUTF8(value)}"`;
  }
  return html;
}
