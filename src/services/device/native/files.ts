import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import uuid from 'react-native-uuid';
import type { FilePath, FileService } from '../deviceServices';

function getAbsolutePath(path: FilePath): string {
  const root = path.startsWith('cache/') ? CachesDirectoryPath : DocumentDirectoryPath;
  return root + path.slice(path.indexOf('/'));
}

async function readBytes(location: string): Promise<Uint8Array> {
  return fromBase64(await readFile(location, 'base64'));
}

async function deleteIfPresent(location: string): Promise<void> {
  if (await exists(location)) {
    await unlink(location);
  }
}

/** `write` fills a file in the cache directory, where the system removes an abandoned one. */
async function writeAtomically(
  path: FilePath,
  write: (partialPath: string) => Promise<void>,
): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  const partialPath = getAbsolutePath(`cache/${uuid.v4()}.partial`);
  try {
    await write(partialPath);
    await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    await moveFile(partialPath, absolutePath);
  } catch (error) {
    await deleteIfPresent(partialPath);
    // iOS refuses to move onto an existing file, which has the same content.
    if (!(await exists(absolutePath))) {
      throw error;
    }
  }
}

/** Resolves to the response's status code. */
function requestDownload(fromUrl: string, toFile: string): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl,
      toFile,
      // A copy in the iOS URL cache would outlive sign-out.
      cacheable: false,
      // iOS reports an interruption that it could resume only here, and never settles `promise`.
      resumable: () => reject(new Error('downloadFile was interrupted')),
    }).promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}

export const files: FileService = {
  async getFileUri(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath)) ? `file://${absolutePath}` : null;
  },
  readFile: path => readBytes(getAbsolutePath(path)),
  downloadFile: (url, path) =>
    writeAtomically(path, async partialPath => {
      const statusCode = await requestDownload(url, partialPath);
      if (statusCode !== 200) {
        throw new Error(`Download of ${path} returned status ${statusCode}`);
      }
    }),
  copyFile: (sourceUri, path) =>
    writeAtomically(path, partialPath => copyFile(sourceUri, partialPath)),
  async listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    const entries = (await exists(absolutePath)) ? await readDir(absolutePath) : [];
    return entries
      .filter(entry => entry.isFile())
      .map(entry => ({
        path: `${directory}/${entry.name}` as const,
        byteCount: entry.size,
        modifiedAt: entry.mtime?.getTime() ?? 0,
      }));
  },
  deletePath: path => deleteIfPresent(getAbsolutePath(path)),
  readTemporaryFile: readBytes,
  deleteTemporaryFile: uri => unlink(uri).catch(() => undefined),
  // Android requires a type; the server identifies the format by content.
  createFormPart: async uri => ({ uri, name: 'image', type: 'application/octet-stream' }),
};
