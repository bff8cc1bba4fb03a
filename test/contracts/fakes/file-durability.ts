import fs from 'node:fs';

// Like the module, these take paths and fail on a URI.
export const fileDurability = {
  fsyncPaths: async (paths) => paths.forEach((path) => fs.accessSync(path)),
  excludeFromBackup: async (path) => fs.accessSync(path),
};
