const MAX_PHOTO_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.7;

/** Scales the long edge down to the limit. A smaller photo is never enlarged. */
export function getResizedDimensions({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
