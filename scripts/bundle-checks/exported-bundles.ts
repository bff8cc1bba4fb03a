import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

import { PROJECT_DIRECTORY, runCli } from './run-cli';

const PLATFORMS = ['ios', 'android'];
const TEST_FILE = /\.(test|e2e)\.tsx?$/;
const DEVELOPMENT_SOURCE =
  /^(dev|test|bench|scripts)\/|^node_modules\/(better-sqlite3|birpc|react-native-web\/)/;
// React Native ships the Hermes compiler for Linux only as an x64 binary.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function listNativeSources(): string[] {
  return readdirSync(join(PROJECT_DIRECTORY, 'src/native'), { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !TEST_FILE.test(path))
    .map((path) => `src/native/${path.replaceAll(sep, '/')}`);
}

function findBundle(outputDirectory: string, platform: string): string {
  const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8')) as {
    fileMetadata: Record<string, { bundle: string } | undefined>;
  };
  const bundle = metadata.fileMetadata[platform]?.bundle;
  assert.ok(bundle, `The export has no bundle for ${platform}`);
  assert.equal(bundle.endsWith('.hbc'), HAS_HERMES_COMPILER, `${bundle} has the wrong format`);
  return join(outputDirectory, bundle);
}

/** Returns the paths of the bundle's sources, relative to the project directory. */
function readSources(bundlePath: string): string[] {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  return sourceMap.sources.map((source) => source.replace(/^\//, ''));
}

export function checkExportedBundles(outputDirectory: string): void {
  runCli('cli', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', outputDirectory],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);

  for (const platform of PLATFORMS) {
    const bundlePath = findBundle(outputDirectory, platform);
    const sources = readSources(bundlePath);

    const missingSources = listNativeSources().filter((path) => !sources.includes(path));
    assert.deepEqual(missingSources, [], `The ${platform} bundle lacks native adapters`);

    const developmentSources = sources.filter(
      (path) => DEVELOPMENT_SOURCE.test(path) || TEST_FILE.test(path),
    );
    assert.deepEqual(developmentSources, [], `The ${platform} bundle holds development code`);

    const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript (no Hermes compiler)';
    const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
    console.log(`${platform}: ${sources.length} sources, ${megabytes} MB of ${format}`);
  }
}
