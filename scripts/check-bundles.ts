import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkExportedBundles } from './bundle-checks/exported-bundles';
import { checkNativeProjects } from './bundle-checks/native-projects';

async function runChecks(): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'email-archive-bundles-'));
  try {
    await checkNativeProjects(join(temporaryDirectory, 'prebuild'));
    checkExportedBundles(join(temporaryDirectory, 'export'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

runChecks().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
