import assert from 'node:assert/strict';

import { runCli } from './run-cli';

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(runCli('autolinking', [command, '--platform', platform, '--json']));
}

export function assertAutolinked(platform: 'apple' | 'android', nativeClassNames: string[]): void {
  const resolution = JSON.stringify(runAutolinking('resolve', platform));
  const missingClassNames = nativeClassNames.filter((name) => !resolution.includes(`"${name}"`));
  assert.deepEqual(missingClassNames, [], `Local modules are not autolinked on ${platform}`);
}

/** Returns the Gradle project directory of every library that Android links. */
export function listAndroidLibraryDirectories(): string[] {
  const { modules } = runAutolinking('resolve', 'android') as ExpoModules;
  const { dependencies } = runAutolinking('react-native-config', 'android') as ReactNativeModules;
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}
