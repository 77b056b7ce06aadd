import * as ImagePicker from 'expo-image-picker';
import type { LocalFile } from './file-types';

export type PictureSource = 'camera' | 'library';

/** Gives no files if the user turns back. */
export async function pickPictures(
  source: PictureSource,
  limit: number,
): Promise<LocalFile[] | 'denied'> {
  const isCamera = source === 'camera';
  if (isCamera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await (isCamera
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: limit > 1,
        orderedSelection: true,
        selectionLimit: limit,
      }));
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    name: fileName ?? 'The photo',
    mimeType,
    size: fileSize,
  }));
}
