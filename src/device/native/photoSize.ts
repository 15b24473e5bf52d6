const MAX_SIDE_PX = 2048;

export const JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** Scales `size` down until its longer side is at most 2,048 pixels, and never up. */
export function limitPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
