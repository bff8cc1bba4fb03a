const toSet = (names: string): ReadonlySet<string> => new Set(names.trim().split(/\s+/));

const SIDE = '(-(top|right|bottom|left|inline|block)(-(left|right|start|end))?)?';
const BOX_PROPERTY = new RegExp(
  `^(margin${SIDE}|padding${SIDE}|border${SIDE}(-(width|style|color|radius))?)$`,
);

const PROPERTIES = toSet(`
  align-content align-items align-self aspect-ratio background background-clip background-color
  background-image background-origin background-position background-repeat background-size
  border-collapse border-spacing bottom box-shadow box-sizing caption-side clear color column-count
  column-gap direction display empty-cells flex flex-basis flex-direction flex-flow flex-grow
  flex-shrink flex-wrap float font font-family font-size font-stretch font-style font-variant
  font-weight gap grid-column grid-row grid-template-columns grid-template-rows height hyphens
  justify-content left letter-spacing line-height list-style list-style-image list-style-position
  list-style-type max-height max-width min-height min-width object-fit object-position opacity
  order overflow overflow-wrap overflow-x overflow-y position right row-gap table-layout text-align
  text-decoration text-decoration-color text-decoration-line text-decoration-style text-indent
  text-overflow text-shadow text-transform top unicode-bidi vertical-align visibility white-space
  width word-break word-spacing word-wrap writing-mode z-index
`);

export const IMAGE_PROPERTIES = toSet('background background-image list-style list-style-image');

/** Excludes `image-set` and `src`, which load a string as a URL, and `var`, `attr` and `env`. */
export const FUNCTIONS = toSet(`
  calc clamp hsl hsla linear-gradient max min minmax radial-gradient repeat
  repeating-linear-gradient rgb rgba
`);

export const VALUE_NODE_TYPES = toSet(`
  Dimension Function Hash Identifier Number Operator Parentheses Percentage String
`);

/** Excludes `fixed` and `sticky`, which would keep an overlay on screen while the mail scrolls. */
export const POSITIONS = toSet('absolute relative static');

export function isAllowedProperty(property: string): boolean {
  return PROPERTIES.has(property) || BOX_PROPERTY.test(property);
}
