import { mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { files } from '../files';

// The library's documented results, on a real directory. `moveFile` has the iOS behaviour.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  const toPath = location => location.replace('file://', '');
  return {
    __esModule: true,
    copyFile: jest.fn(async (source, target) => fs.copyFileSync(toPath(source), target)),
    downloadFile: jest.fn(),
    exists: async location => fs.existsSync(toPath(location)),
    mkdir: async path => void fs.mkdirSync(path, { recursive: true }),
    async moveFile(source, target) {
      fs.copyFileSync(source, target, fs.constants.COPYFILE_EXCL);
      fs.rmSync(source);
    },
    readDir: async directory =>
      fs.readdirSync(directory).map(name => {
        const stats = fs.statSync(`${directory}/${name}`);
        return { name, size: stats.size, mtime: stats.mtime, isFile: () => stats.isFile() };
      }),
    readFile: async (location, encoding) => fs.readFileSync(toPath(location), encoding),
    unlink: async location => fs.rmSync(toPath(location), { recursive: true }),
  };
});

const fileSystem = jest.requireMock('@dr.pogodin/react-native-fs');
let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(`${tmpdir()}/inkloom-files-`);
  Object.assign(fileSystem, {
    CachesDirectoryPath: `${rootDirectory}/Caches`,
    DocumentDirectoryPath: `${rootDirectory}/Documents`,
  });
  mkdirSync(fileSystem.CachesDirectoryPath);
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

function createTemporaryFile(content) {
  writeFileSync(`${rootDirectory}/photo.jpg`, Buffer.from(content));
  return `file://${rootDirectory}/photo.jpg`;
}

function mockDownload(getResult) {
  fileSystem.downloadFile.mockImplementation(({ toFile }) => {
    writeFileSync(toFile, Buffer.from([1, 2, 3]));
    return { jobId: 1, promise: getResult() };
  });
}

test('copyFile preserves every byte value', async () => {
  const bytes = Array.from({ length: 256 }, (_, index) => index);

  await files.copyFile(createTemporaryFile(bytes), 'documents/accounts/a/images/photo');

  expect([...(await files.readFile('documents/accounts/a/images/photo'))]).toEqual(bytes);
});

test('a path stays valid when the documents directory moves', async () => {
  await files.copyFile(createTemporaryFile('photo'), 'documents/images/photo');

  renameSync(fileSystem.DocumentDirectoryPath, `${rootDirectory}/Moved`);
  Object.assign(fileSystem, { DocumentDirectoryPath: `${rootDirectory}/Moved` });

  expect(await files.getFileUri('documents/images/photo')).toBe(
    `file://${rootDirectory}/Moved/images/photo`,
  );
});

test('concurrent writes to one path both succeed', async () => {
  const uri = createTemporaryFile([7]);

  await Promise.all([
    files.copyFile(uri, 'documents/photo'),
    files.copyFile(uri, 'documents/photo'),
  ]);

  expect([...(await files.readFile('documents/photo'))]).toEqual([7]);
});

test('copyFile rejects when the disk is full', async () => {
  fileSystem.copyFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(files.copyFile(createTemporaryFile('a'), 'documents/photo')).rejects.toThrow(
    'ENOSPC',
  );
});

test('downloadFile stores the body of a 200 response', async () => {
  mockDownload(async () => ({ statusCode: 200 }));

  await files.downloadFile('test://api/a.webp', 'cache/images/a.webp');

  expect([...(await files.readFile('cache/images/a.webp'))]).toEqual([1, 2, 3]);
});

test.each([
  ['an error response', async () => ({ statusCode: 404 })],
  ['an interrupted transfer', () => Promise.reject(new Error('The connection was lost'))],
])('downloadFile leaves no file after %s', async (_name, getResult) => {
  mockDownload(getResult);

  await expect(files.downloadFile('test://api/a.webp', 'cache/a.webp')).rejects.toThrow();

  expect(readdirSync(fileSystem.CachesDirectoryPath)).toEqual([]);
});

test('downloadFile rejects when iOS suspends an interrupted transfer', async () => {
  fileSystem.downloadFile.mockImplementation(({ resumable }) => {
    resumable({ jobId: 1 });
    return { jobId: 1, promise: new Promise(() => {}) };
  });

  await expect(files.downloadFile('test://api/a.webp', 'cache/a.webp')).rejects.toThrow(
    'interrupted',
  );
});

test('getFileUri returns null for a missing file', async () => {
  expect(await files.getFileUri('documents/missing')).toBeNull();
});

test('listFiles returns relative paths and omits directories', async () => {
  await files.copyFile(createTemporaryFile('abc'), 'documents/images/photo');
  await files.copyFile(createTemporaryFile('abc'), 'documents/images/nested/photo');

  expect(await files.listFiles('documents/images')).toEqual([
    { path: 'documents/images/photo', byteCount: 3, modifiedAt: expect.any(Number) },
  ]);
});

test('listFiles returns nothing for a missing directory', async () => {
  expect(await files.listFiles('documents/missing')).toEqual([]);
});

test('deletePath deletes a directory tree', async () => {
  await files.copyFile(createTemporaryFile('a'), 'documents/accounts/a/images/photo');

  await files.deletePath('documents/accounts/a');

  expect(await files.getFileUri('documents/accounts/a/images/photo')).toBeNull();
});

test('deletePath accepts a missing path', async () => {
  await expect(files.deletePath('documents/missing')).resolves.toBeUndefined();
});

test('deleteTemporaryFile deletes the file of a URI', async () => {
  await files.deleteTemporaryFile(createTemporaryFile('a'));

  expect(readdirSync(rootDirectory)).not.toContain('photo.jpg');
});

test('deleteTemporaryFile resolves when the system refuses the deletion', async () => {
  jest.spyOn(fileSystem, 'unlink').mockRejectedValueOnce(new Error('EACCES'));

  await expect(files.deleteTemporaryFile(createTemporaryFile('a'))).resolves.toBeUndefined();
});

test("createFormPart gives React Native's FormData a file part", async () => {
  const NativeFormData = require('react-native/Libraries/Network/FormData').default;
  const formData = new NativeFormData();

  formData.append('file', await files.createFormPart('file:///photo'));

  expect(formData.getParts()).toMatchObject([
    {
      uri: 'file:///photo',
      headers: {
        'content-disposition': expect.stringContaining('filename='),
        'content-type': 'application/octet-stream',
      },
    },
  ]);
});
