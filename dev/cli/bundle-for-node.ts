import path from 'node:path';

import { build } from 'esbuild';

import { phoneBuildsPlugin } from '../node/phone-resolution';

const RESTRICTIONS_PATH = path.resolve(__dirname, '../node/phone-restrictions.ts');

/**
 * Bundles a Node script with the library builds that Metro selects for the phone, and runs it
 * under the phone's restrictions. The SQLite addon stays external, so `outputPath` must be inside
 * the repository.
 */
export async function bundleForNode(entryPath: string, outputPath: string): Promise<void> {
  const imports = [RESTRICTIONS_PATH, path.resolve(entryPath)].map(
    (modulePath) => `import ${JSON.stringify(modulePath)};`,
  );
  await build({
    stdin: { contents: imports.join('\n'), resolveDir: __dirname },
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: ['better-sqlite3-multiple-ciphers'],
    plugins: [phoneBuildsPlugin],
  });
}
