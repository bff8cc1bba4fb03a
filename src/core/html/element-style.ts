import { type Component, type Declaration, parseStyleAttribute } from './parse-css';

const SIZED_ELEMENTS = new Set(['col', 'hr', 'img', 'table', 'td', 'th']);
const BACKGROUND_ELEMENTS = new Set(['body', 'table', 'td', 'th', 'tr']);

function createDeclaration(property: string, component: Component): Declaration {
  return { property, components: [component], isImportant: false };
}

function readLengthAttribute(property: string, value = ''): Declaration[] {
  const [, digits, percentSign] = /^\s*(\d{1,5})(?:\.\d+)?\s*(%)?/.exec(value) ?? [];
  if (digits === undefined) return [];
  const component: Component = percentSign
    ? { type: 'text', text: `${digits}%` }
    : { type: 'length', pixels: Number(digits) };
  return [createDeclaration(property, component)];
}

/** Unlike CSS, colour attributes accept hexadecimal digits without a number sign. */
function readColorAttribute(property: string, value = ''): Declaration[] {
  const [, digits, name] = /^(?:#?([0-9a-f]{6})|(#?\w+)$)/i.exec(value.trim()) ?? [];
  const text = digits ? `#${digits}` : name;
  if (text) return [createDeclaration(property, { type: 'text', text })];
  return value.startsWith('rgb') ? parseStyleAttribute(`${property}:${value}`) : [];
}

/**
 * Returns an element's size, colour and background attributes as declarations, followed by those of
 * its `style` attribute, so that one set of rules adapts both.
 */
export function getElementStyle(
  name: string,
  attributes: Record<string, string>,
  parseStyle: (css: string) => Declaration[] = parseStyleAttribute,
): Declaration[] {
  const declarations: Declaration[] = [];
  if (SIZED_ELEMENTS.has(name)) {
    declarations.push(...readLengthAttribute('width', attributes.width));
    declarations.push(...readLengthAttribute('height', attributes.height));
  }
  if (BACKGROUND_ELEMENTS.has(name)) {
    declarations.push(...readColorAttribute('background-color', attributes.bgcolor));
    const url = attributes.background;
    if (url) declarations.push(createDeclaration('background-image', { type: 'url', url }));
  }
  if (name === 'font') declarations.push(...readColorAttribute('color', attributes.color));
  if (name === 'body') declarations.push(...readColorAttribute('color', attributes.text));

  return attributes.style ? declarations.concat(parseStyle(attributes.style)) : declarations;
}
