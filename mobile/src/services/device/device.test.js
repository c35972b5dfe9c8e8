import { Directory, File, Paths } from 'expo-file-system';

import { fileService } from './fileService';
import { shareService } from './shareService';

jest.mock('react-native-share', () => ({ __esModule: true, default: { async open() {} } }));

const UPLOAD = {
  uri: 'file:///cache/photo.jpg',
  url: 'https://storage.example.test/photo',
  headers: { 'Content-Type': 'image/jpeg' },
};

afterEach(() => jest.restoreAllMocks());

test('an upload succeeds on a runtime that cannot build a Blob from an ArrayBuffer', async () => {
  jest.spyOn(globalThis, 'Blob').mockImplementation(() => {
    throw new Error("Creating blobs from 'ArrayBuffer' and 'ArrayBufferView' are not supported");
  });
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200 });

  await fileService.uploadFile(UPLOAD);

  expect(upload.mock.contexts[0].uri).toBe('file:///cache/photo.jpg');
  expect(upload).toHaveBeenCalledWith(
    'https://storage.example.test/photo',
    expect.objectContaining({ httpMethod: 'PUT', headers: { 'Content-Type': 'image/jpeg' } })
  );
});

test('an upload that the object store refuses fails with UPLOAD_FAILED', async () => {
  jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 403 });

  await expect(fileService.uploadFile(UPLOAD)).rejects.toMatchObject({ code: 'UPLOAD_FAILED' });
});

test('deleteTemporaryFiles deletes a shared export and picked photos, but no asset', async () => {
  await shareService.shareFile({ fileName: 'data.json', contents: '{}' });
  new File(Paths.cache, 'ImagePicker', 'photo.jpg').create({ intermediates: true });
  new File(Paths.cache, 'ExponentAsset-1.tsv').create();

  await fileService.deleteTemporaryFiles();

  const names = new Directory(Paths.cache).list().map(entry => entry.name);
  expect(names).toEqual(['ExponentAsset-1.tsv']);
});
