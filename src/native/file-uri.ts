const FILE_SCHEME = 'file://';

/** Returns the URI for an absolute path. The `path` of a picked file is a URI already. */
export function toFileUri(path: string): string {
  if (!path.startsWith('/')) {
    return path;
  }
  // Android parses the result with java.net.URI, which rejects characters such as "[" and "|".
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns the unescaped path of a file URI, without a trailing slash. */
export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length)).replace(/\/$/, '');
}
