/** The width at which the card is laid out, in points, whatever size it is drawn at. */
export const CARD_WIDTH = 540;
const IMAGE_PIXEL_WIDTH = 1_080;

export interface Size {
  width: number;
  height: number;
}

/** Scales a card of `cardHeight` points to `width`. The height is rounded down to an integer. */
export function scaleCardSize(cardHeight: number, width: number): Size {
  // Rounding up would leave a partly transparent last row; this drops only bottom padding.
  return { width, height: Math.floor((cardHeight * width) / CARD_WIDTH) };
}

/**
 * Returns the image's size in pixels, and the size in points of a view that has exactly those
 * pixels. Android captures a view at its own pixel size and then resamples the bitmap, so any other
 * view size would blur the text or waste memory.
 */
export function calculateCaptureSizes(cardHeight: number, pixelRatio: number) {
  const imageSize = scaleCardSize(cardHeight, IMAGE_PIXEL_WIDTH);
  const viewSize = { width: imageSize.width / pixelRatio, height: imageSize.height / pixelRatio };
  return { imageSize, viewSize };
}
