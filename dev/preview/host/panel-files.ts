import fs from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { PANEL_PATH } from '../protocol';

const PANEL_DIRECTORY = path.resolve(__dirname, '../panel');

function readPanelFile(fileName: string): string {
  return fs.readFileSync(path.join(PANEL_DIRECTORY, fileName), 'utf8');
}

function bundlePanelScript(): string {
  const entryPoints = [path.join(PANEL_DIRECTORY, 'panel.ts')];
  const { outputFiles } = buildSync({ entryPoints, bundle: true, write: false, format: 'esm' });
  return outputFiles.map((file) => file.text).join('');
}

/** Returns null if `urlPath` is not part of the panel. */
export function getPanelFile(urlPath: string): { type: string; body: string } | null {
  switch (urlPath) {
    case PANEL_PATH:
      return { type: 'text/html', body: readPanelFile('panel.html') };
    case `${PANEL_PATH}/panel.css`:
      return { type: 'text/css', body: readPanelFile('panel.css') };
    case `${PANEL_PATH}/panel.js`:
      return { type: 'text/javascript', body: bundlePanelScript() };
    case '/favicon.ico':
      return { type: 'image/svg+xml', body: '<svg xmlns="http://www.w3.org/2000/svg"/>' };
    default:
      return null;
  }
}
