import { viewDocument } from '@react-native-documents/viewer';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { createMaterialServices } from '../createMaterialServices';

jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const { materialPicker, localFiles, pdfViewer } = createMaterialServices();

function mockDecodedImage(originalSize) {
  let size = originalSize;
  const context = {
    resize(newSize) {
      size = newSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }) => ({ ...size, uri: `copy.${format}` }),
      release() {},
    }),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
}

describe('encodePhoto', () => {
  it('downsizes a HEIC photo to a JPEG', async () => {
    mockDecodedImage({ width: 4032, height: 3024 });
    expect(await materialPicker.encodePhoto({ uri: 'photo', mimeType: 'image/heic' })).toEqual({
      uri: 'copy.jpeg',
      width: 2800,
      height: 2100,
    });
  });

  it('keeps a PNG as a PNG', async () => {
    mockDecodedImage({ width: 1000, height: 1400 });
    const { uri } = await materialPicker.encodePhoto({ uri: 'screenshot', mimeType: 'image/png' });
    expect(uri).toBe('copy.png');
  });
});

describe('postFiles', () => {
  const target = { url: 'upload', headers: {} };

  function writeFile(name, bytes) {
    const file = new File(Paths.cache, name);
    file.write(Uint8Array.from(bytes));
    return file.uri;
  }

  it('uploads the files concatenated in order', async () => {
    jest.spyOn(File.prototype, 'upload').mockImplementation(async function () {
      return { status: 204, body: (await this.bytes()).join() };
    });
    const uris = [writeFile('first', [1, 2]), writeFile('second', [3])];
    expect((await localFiles.postFiles(uris, target, {})).body).toBe('1,2,3');
  });

  it('deletes its temporary file after a failure', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('Offline'));
    await expect(localFiles.postFiles([writeFile('first', [1])], target, {})).rejects.toThrow();
    expect(upload.mock.contexts.at(-1).exists).toBe(false);
  });
});

it("opens a PDF under its own name, not its cached copy's", async () => {
  await pdfViewer.open({ uri: 'file:///cache/1.pdf', name: 'Fractions.pdf' });
  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///cache/1.pdf',
    mimeType: 'application/pdf',
    headerTitle: 'Fractions.pdf',
  });
});
