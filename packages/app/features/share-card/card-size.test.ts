import { calculateCaptureSizes, scaleCardSize } from "./card-size";

it("keeps the aspect ratio at the preview width", () => {
  expect(scaleCardSize(810, 360)).toEqual({ width: 360, height: 540 });
});

it.each([
  [1, { width: 1080, height: 1620 }],
  [1.5, { width: 720, height: 1080 }],
  [2, { width: 540, height: 810 }],
  [3, { width: 360, height: 540 }],
  [4, { width: 270, height: 405 }],
])("sizes the captured view to 1,080 physical pixels at pixel ratio %d", (pixelRatio, viewSize) => {
  expect(calculateCaptureSizes(810, pixelRatio)).toEqual({
    imageSize: { width: 1080, height: 1620 },
    viewSize,
  });
});

it("rounds a fractional image height down", () => {
  expect(calculateCaptureSizes(9000.38, 2.625).imageSize).toEqual({ width: 1080, height: 18000 });
});
