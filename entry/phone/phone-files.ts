import type { DeviceFiles, LocalFile } from '@vanity/app/device';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';

const MAX_PHOTO_DIMENSION = 2400;
const JPEG_QUALITY = 0.85;

// iOS fits the crop within this size, whose default is 200 pixels. Android would stretch it to fill.
const CROP_SIZE = Platform.select({
  ios: { width: MAX_PHOTO_DIMENSION, height: MAX_PHOTO_DIMENSION * 0.75 },
});

/** A handle is a file name, because iOS moves the app's directory on each update. */
function getStoredFile(handle: string): File {
  return new File(Paths.document, handle);
}

/** Moves a picked file out of the cache, which the system may clear before a draft is synced. */
async function storeFile(
  uri: string,
  name: string,
  mimeType = 'application/octet-stream',
): Promise<LocalFile> {
  const handle = randomUUID();
  await new File(uri.startsWith('/') ? `file://${uri}` : uri).move(getStoredFile(handle));
  return { handle, name, mimeType, byteCount: getStoredFile(handle).size ?? 0 };
}

export const phoneFiles: DeviceFiles = {
  async pickPhoto() {
    try {
      const image = await ImagePicker.openPicker({
        mediaType: 'photo',
        cropping: true,
        freeStyleCropEnabled: true,
        ...CROP_SIZE,
        compressImageMaxWidth: MAX_PHOTO_DIMENSION,
        compressImageMaxHeight: MAX_PHOTO_DIMENSION,
        compressImageQuality: JPEG_QUALITY,
        forceJpg: true,
      });
      return await storeFile(image.path, 'photo.jpg', image.mime);
    } catch (error) {
      const code = error instanceof Error && 'code' in error ? error.code : null;
      if (code === 'E_PICKER_CANCELLED') return null;
      if (code === 'E_NO_LIBRARY_PERMISSION') return 'permission_denied';
      throw error;
    }
  },

  async pickSpreadsheet() {
    // File providers disagree on a CSV file's MIME type, so the server decides what it can read.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return asset ? storeFile(asset.uri, asset.name, asset.mimeType) : null;
  },

  getPreviewUri: async ({ handle }) => getStoredFile(handle).uri,

  async createUploadBody({ handle, name, mimeType }) {
    const body = new FormData();
    body.append('file', { uri: getStoredFile(handle).uri, name, type: mimeType });
    return body;
  },

  async discardFile({ handle }) {
    const file = getStoredFile(handle);
    if (file.exists) file.delete();
  },

  async saveFile(name, content) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(new Uint8Array(content));
    await shareAsync(file.uri);
  },
};
