import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { base64 } from '@scure/base';
import type { FilePath, FileService } from '../deviceServices';

function getAbsolutePath(path: FilePath): string {
  const root = path.startsWith('cache/') ? CachesDirectoryPath : DocumentDirectoryPath;
  return root + path.slice(path.indexOf('/'));
}

async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

export const files: FileService = {
  async getFileUri(path) {
    const absolutePath = getAbsolutePath(path);
    return (await exists(absolutePath)) ? `file://${absolutePath}` : null;
  },
  readFile: async path => base64.decode(await readFile(getAbsolutePath(path), 'base64')),
  async downloadFile(url, path) {
    const absolutePath = getAbsolutePath(path);
    const partialPath = `${absolutePath}.partial`;
    await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    const { statusCode } = await downloadFile({ fromUrl: url, toFile: partialPath }).promise;
    if (statusCode !== 200) {
      await deleteIfPresent(partialPath);
      throw new Error(`Download of ${path} returned status ${statusCode}`);
    }
    await deleteIfPresent(absolutePath);
    await moveFile(partialPath, absolutePath);
  },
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
};
