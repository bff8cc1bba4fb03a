import path from 'node:path';

import { bundleForNode } from './bundle-for-node';

void bundleForNode(path.join(__dirname, 'main.ts'), path.resolve(__dirname, '../../dist/cli.cjs'));
