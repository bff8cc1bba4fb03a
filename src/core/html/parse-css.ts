import type { CssNode, Declaration as DeclarationNode } from 'css-tree';
import generate from 'css-tree/generator';
import parse from 'css-tree/parser';
import walk from 'css-tree/walker';

import {
  FUNCTIONS,
  IMAGE_PROPERTIES,
  isAllowedProperty,
  POSITIONS,
  VALUE_NODE_TYPES,
} from './css-allowlist';

/** One top-level component of a property value. */
export type Component =
  | { type: 'url'; url: string }
  | { type: 'length'; pixels: number }
  | { type: 'text'; text: string };

export interface Declaration {
  property: string;
  components: Component[];
  isImportant: boolean;
}

interface Rule {
  selector: string;
  declarations: Declaration[];
}

/** The rules of one `@media` block, or one top-level rule. */
export interface RuleGroup {
  mediaQuery: string | null;
  rules: Rule[];
}

// css-tree scans the whole source for each syntax error, and clears a buffer as long as the longest
// source so far on each call. These limits keep both costs linear.
const MAX_CSS_LENGTH = 512 * 1024;
const MAX_SYNTAX_ERROR_COUNT = 100;

const PIXELS_PER_UNIT = new Map([
  ['px', 1],
  ['pt', 96 / 72],
  ['pc', 16],
  ['in', 96],
  ['cm', 96 / 2.54],
  ['mm', 96 / 25.4],
]);

function hasNode(root: CssNode, predicate: (node: CssNode) => boolean): boolean {
  let isFound = false;
  walk(root, (node) => {
    isFound ||= predicate(node);
  });
  return isFound;
}

function isForbiddenInValue(node: CssNode): boolean {
  return (
    !VALUE_NODE_TYPES.has(node.type) ||
    (node.type === 'Function' && !FUNCTIONS.has(node.name.toLowerCase()))
  );
}

/** Returns null if `node` is not allowed in a value of `property`. */
function readComponent(node: CssNode, property: string): Component | null {
  if (node.type === 'Url') {
    return IMAGE_PROPERTIES.has(property) ? { type: 'url', url: node.value } : null;
  }
  if (hasNode(node, isForbiddenInValue)) return null;

  const text = generate(node);
  // Outside a string, an escape can disguise a keyword or consume the delimiter that follows it.
  if (node.type !== 'String' && text.includes('\\')) return null;
  if (property === 'position' && !POSITIONS.has(text.toLowerCase())) return null;

  if (node.type === 'Dimension') {
    const pixelsPerUnit = PIXELS_PER_UNIT.get(node.unit.toLowerCase());
    if (pixelsPerUnit) return { type: 'length', pixels: Number(node.value) * pixelsPerUnit };
  }
  // Mail written for quirks mode omits the unit.
  if (node.type === 'Number' && (property === 'width' || property === 'height')) {
    return { type: 'length', pixels: Number(node.value) };
  }
  return { type: 'text', text };
}

function readDeclaration(node: DeclarationNode): Declaration[] {
  const property = node.property.toLowerCase();
  if (!isAllowedProperty(property) || node.value.type !== 'Value') return [];

  const components = node.value.children.toArray().map((child) => readComponent(child, property));
  if (components.length === 0 || !components.every((component) => component !== null)) return [];
  return [{ property, components, isImportant: node.important !== false }];
}

function readDeclarations(nodes: CssNode[]): Declaration[] {
  return nodes.flatMap((node) => (node.type === 'Declaration' ? readDeclaration(node) : []));
}

/** Returns null for a selector or media query with any text that css-tree did not parse. */
function readPrelude(prelude: CssNode): string | null {
  const isUnparsed = (node: CssNode) => ['Raw', 'GeneralEnclosed', 'Url'].includes(node.type);
  return hasNode(prelude, isUnparsed) ? null : generate(prelude);
}

function readRule(node: CssNode): Rule[] {
  if (node.type !== 'Rule') return [];
  const selector = readPrelude(node.prelude);
  const declarations = readDeclarations(node.block.children.toArray());
  return selector === null ? [] : [{ selector, declarations }];
}

function readRuleGroup(node: CssNode): RuleGroup[] {
  if (node.type !== 'Atrule') return [{ mediaQuery: null, rules: readRule(node) }];
  if (node.name.toLowerCase() !== 'media' || !node.prelude || !node.block) return [];

  const mediaQuery = readPrelude(node.prelude)?.toLowerCase();
  // The page of styled mail is always white, so its dark variant must never apply.
  if (!mediaQuery || mediaQuery.includes('prefers-color-scheme')) return [];
  return [{ mediaQuery, rules: node.block.children.toArray().flatMap(readRule) }];
}

/** Returns no items for a source that exceeds a limit or nests deeper than the call stack. */
function readSource<Item>(
  css: string,
  context: 'stylesheet' | 'declarationList',
  readNodes: (nodes: CssNode[]) => Item[],
): Item[] {
  if (css.length > MAX_CSS_LENGTH) return [];

  let errorCount = 0;
  const onParseError = () => {
    errorCount += 1;
    if (errorCount > MAX_SYNTAX_ERROR_COUNT) {
      throw new Error(`CSS exceeds MAX_SYNTAX_ERROR_COUNT ${MAX_SYNTAX_ERROR_COUNT}`);
    }
  };
  try {
    const root = parse(css, { context, onParseError });
    const isList = root.type === 'StyleSheet' || root.type === 'DeclarationList';
    return isList ? readNodes(root.children.toArray()) : [];
  } catch {
    return [];
  }
}

/** Returns the allowed declarations of a `style` attribute. */
export function parseStyleAttribute(css: string): Declaration[] {
  return readSource(css, 'declarationList', readDeclarations);
}

/** Returns the allowed rules of a `style` element. The only allowed at-rule is `@media`. */
export function parseStyleSheet(css: string): RuleGroup[] {
  return readSource(css, 'stylesheet', (nodes) => nodes.flatMap(readRuleGroup));
}

/** Returns the value in lower case if it is one keyword, number or function, else null. */
export function getKeyword({ components }: Declaration): string | null {
  const [first] = components;
  return components.length === 1 && first?.type === 'text' ? first.text.toLowerCase() : null;
}

/** Returns the value if it is one absolute length, else null. */
export function getPixels({ components }: Declaration): number | null {
  const [first] = components;
  return components.length === 1 && first?.type === 'length' ? first.pixels : null;
}
