import { browserFile } from './browser-file';
import { fitForUpload, JPEG_QUALITY } from './image-fit';
import type { ImageType, LocalFile } from './local-file';

// expo-image-manipulator draws at full size first, which is past what a canvas holds on an iPhone.
export async function encodeImage(source: LocalFile, type: ImageType): Promise<LocalFile> {
  const upright = await createImageBitmap(source.formPart('image', ''));
  const canvas = Object.assign(document.createElement('canvas'), fitForUpload(upright));
  const context = canvas.getContext('2d');
  if (context) {
    context.imageSmoothingQuality = 'high';
    context.drawImage(upright, 0, 0, canvas.width, canvas.height);
  }
  upright.close();

  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, type, JPEG_QUALITY));
  if (!context || !blob) throw new Error('The browser could not encode the image');
  return browserFile(blob);
}
