import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitForUpload, JPEG_QUALITY } from './image-fit';
import type { ImageType, LocalFile } from './local-file';
import { phoneFile } from './phone-file';

/** Writes an upright, size-limited copy with no metadata. Rejects when the image cannot be decoded. */
export async function encodeImage(source: LocalFile, type: ImageType): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(source.uri);
  // A full-size photo takes tens of megabytes that the garbage collector does not see.
  const held: { release: () => void }[] = [context];
  try {
    // Only a rendered image has its orientation applied, and with it its true width and height.
    const upright = await context.renderAsync();
    held.push(upright);
    const fitted = await context.resize(fitForUpload(upright)).renderAsync();
    held.push(fitted);
    const format = type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    return phoneFile((await fitted.saveAsync({ format, compress: JPEG_QUALITY })).uri);
  } finally {
    held.forEach((object) => object.release());
  }
}
