import { getUploadImageSize } from '@pagesprout/domain/materialFiles';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { EncodedPhoto, MaterialPicker, PickedFile } from './materialServices';

const JPEG_QUALITY = 0.82;

/** Returns the original bytes, so that the same photo always has the same hash. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

async function encodePhoto({ uri, mimeType }: PickedFile): Promise<EncodedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a width of 0, so the size comes from the decoded image.
  const original = await context.renderAsync();
  const resized = await context.resize(getUploadImageSize(original)).renderAsync();
  try {
    // JPEG would turn a transparent background black.
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    return await resized.saveAsync({ format, compress: JPEG_QUALITY });
  } finally {
    for (const nativeObject of [original, resized, context]) nativeObject.release();
  }
}

export function createMaterialPicker(): MaterialPicker {
  return {
    async requestAccess(source) {
      const permission = await (source === 'camera'
        ? requestCameraPermissionsAsync()
        : requestMediaLibraryPermissionsAsync());
      return permission.granted;
    },

    async pickPdf() {
      return (await getDocumentAsync({ type: 'application/pdf', base64: false })).assets ?? [];
    },

    async pickPhotos(source, maxCount) {
      const { assets } = await (source === 'camera'
        ? launchCameraAsync(PICKER_OPTIONS)
        : launchImageLibraryAsync({
            ...PICKER_OPTIONS,
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
            orderedSelection: true,
          }));
      return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
        uri,
        name: fileName ?? '',
        mimeType,
      }));
    },

    encodePhoto,
  };
}
