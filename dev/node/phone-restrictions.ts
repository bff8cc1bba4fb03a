// Importing this module makes Node's globals behave like those of Expo on Hermes. Import it
// before any library, because libraries inspect the globals when they load.
import { Blob as NodeBlob, Buffer } from 'node:buffer';

// Expo exports this class only as a global, from a module that needs React Native.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { TextDecoder: ExpoTextDecoder } = require('expo/src/winter/TextDecoder') as {
  TextDecoder: typeof TextDecoder;
};

const TYPED_ARRAY_PROTOTYPE = Object.getPrototypeOf(Int8Array.prototype) as object;

/** Built-ins that Hermes lacks, or that only some of its releases have. */
const MISSING_BUILT_INS: [owner: object, names: string[]][] = [
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [TYPED_ARRAY_PROTOTYPE, ['toReversed', 'toSorted', 'with']],
  [Uint8Array, ['fromBase64', 'fromHex']],
  [Uint8Array.prototype, ['toBase64', 'toHex']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
];

class ReactNativeBlob extends NodeBlob {
  constructor(...[parts = [], options]: Partial<ConstructorParameters<typeof NodeBlob>>) {
    if (parts.some((part) => part instanceof ArrayBuffer || ArrayBuffer.isView(part))) {
      throw new Error("Creating blobs from 'ArrayBuffer' and 'ArrayBufferView' are not supported");
    }
    super(parts, options);
  }
}

function defineProperty(owner: object, name: string, value: unknown): void {
  Object.defineProperty(owner, name, { value, configurable: true, writable: true });
}

defineProperty(globalThis, 'TextDecoder', ExpoTextDecoder);
defineProperty(globalThis, 'Blob', ReactNativeBlob);
// joi's browser build reads `self`, which React Native defines.
defineProperty(globalThis, 'self', globalThis);
// @exodus/bytes selects its Hermes code paths by this global.
defineProperty(globalThis, 'HermesInternal', {});
// The SQLite addon and the test tools need the global Buffer, and lint keeps it out of src. Of the
// core's libraries only @exodus/bytes looks for it, and it ignores one that has this property.
defineProperty(Buffer, 'TYPED_ARRAY_SUPPORT', true);

// node:http calls toSorted when it loads. A bundler would drop an unused import of it.
process.getBuiltinModule('node:http');

for (const [owner, names] of MISSING_BUILT_INS) {
  for (const name of names) {
    Reflect.deleteProperty(owner, name);
  }
}
