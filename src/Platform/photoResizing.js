import { getResizedDimensions, PHOTO_JPEG_QUALITY } from '../Domain/photoSize';
import { createCapturePath, runDiskWrite } from './fileSystem';

// nitro-image expects quality in 0-100; 0.7 truncates to 0 on Android.
const JPEG_QUALITY_PERCENT = Math.round(PHOTO_JPEG_QUALITY * 100);

async function saveJpeg(image) {
  const path = await createCapturePath('jpg');
  await image.saveToFileAsync(path, 'jpg', JPEG_QUALITY_PERCENT);
  return `file://${path}`;
}

/**
 * Saves a vision-camera photo as a temporary JPEG. Only its pixels reach the disk, so the file has
 * no EXIF. `toImageAsync` applies the orientation, which loading a file on Android would not.
 */
export async function saveResizedPhoto(photo) {
  const uprightImage = await photo.toImageAsync();
  let resizedImage = null;
  try {
    const { width, height } = getResizedDimensions(uprightImage);
    // Also for an unchanged size: on iOS, this step draws the orientation into the pixels.
    resizedImage = await uprightImage.resizeAsync(width, height);
    const uri = await runDiskWrite(() => saveJpeg(resizedImage));
    return { uri, width, height };
  } finally {
    // Not before saving: for an unchanged size, both images share one bitmap on Android.
    resizedImage?.dispose();
    uprightImage.dispose();
  }
}
