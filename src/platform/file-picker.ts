import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { LocalFile } from './files';

/** Each method returns undefined if the user cancels. */
export interface FilePicker {
  pickFile(mimeTypes?: string[]): Promise<LocalFile | undefined>;
  /** Returns a JPEG that is small enough to upload. It throws CameraDeniedError without the permission. */
  takePhoto(): Promise<LocalFile | undefined>;
  /** Returns a JPEG that is small enough to upload. */
  pickPhoto(): Promise<LocalFile | undefined>;
}

export class CameraDeniedError extends Error {}

const MAX_PHOTO_EDGE = 2000;
const PHOTO_QUALITY = 0.8;

async function resizePhoto(photo: ImagePickerAsset | undefined): Promise<LocalFile | undefined> {
  if (!photo) return undefined;
  const context = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > MAX_PHOTO_EDGE) {
    context.resize(photo.width > photo.height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  return { uri, name: 'Photo.jpg', mimeType: 'image/jpeg' };
}

export const deviceFilePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const file = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (!file) return undefined;
    return {
      uri: file.uri,
      name: file.name,
      mimeType: file.mimeType ?? 'application/octet-stream',
      sizeBytes: file.size,
    };
  },
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted)
      throw new CameraDeniedError('the camera permission is denied');
    return resizePhoto((await launchCameraAsync()).assets?.[0]);
  },
  pickPhoto: async () => resizePhoto((await launchImageLibraryAsync()).assets?.[0]),
};
