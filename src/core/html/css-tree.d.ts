// The package's root export includes a lexer with the data of every CSS property. These subpaths
// do not, but @types/css-tree does not declare them.
declare module 'css-tree/parser' {
  export { parse as default } from 'css-tree';
}

declare module 'css-tree/generator' {
  export { generate as default } from 'css-tree';
}

declare module 'css-tree/walker' {
  export { walk as default } from 'css-tree';
}
