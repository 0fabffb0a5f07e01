import type { FilePath, FileService } from '../../src/services/device/deviceServices';

const fileStore = caches.open('inkloom-files');
const objectUrls = new Map<FilePath, string>();

async function findFile(path: FilePath): Promise<Response | undefined> {
  return (await fileStore).match(`/${path}`);
}

async function writeFile(path: FilePath, blob: Blob): Promise<void> {
  const headers = { 'Content-Length': String(blob.size), 'X-Modified-At': String(Date.now()) };
  await (await fileStore).put(`/${path}`, new Response(blob, { headers }));
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function listPaths(): Promise<FilePath[]> {
  const requests = await (await fileStore).keys();
  return requests.map(request => new URL(request.url).pathname.slice(1) as FilePath);
}

/** Files in the browser's Cache Storage. */
export const files: FileService = {
  async getFileUri(path) {
    const blob = await (await findFile(path))?.blob();
    if (!blob) {
      return null;
    }
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },
  async readFile(path) {
    const file = await findFile(path);
    if (!file) {
      throw new Error(`File ${path} does not exist`);
    }
    return new Uint8Array(await file.arrayBuffer());
  },
  async downloadFile(url, path) {
    const response = await fetch(url, { cache: 'no-store' });
    if (!response.ok) {
      throw new Error(`Download of ${path} returned status ${response.status}`);
    }
    await writeFile(path, await response.blob());
  },
  copyFile: async (sourceUri, path) => writeFile(path, await readBlob(sourceUri)),
  async listFiles(directory) {
    const paths = (await listPaths()).filter(path => path.replace(/\/[^/]*$/, '') === directory);
    return Promise.all(
      paths.map(async path => {
        const headers = (await findFile(path))?.headers;
        return {
          path,
          byteCount: Number(headers?.get('Content-Length')),
          modifiedAt: Number(headers?.get('X-Modified-At')),
        };
      }),
    );
  },
  async deletePath(root) {
    for (const path of await listPaths()) {
      if (path === root || path.startsWith(`${root}/`)) {
        await (await fileStore).delete(`/${path}`);
        objectUrls.delete(path);
      }
    }
  },
  readTemporaryFile: async uri => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
  createFormPart: readBlob,
};
