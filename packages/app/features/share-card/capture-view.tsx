import { type RefObject, useEffect, useMemo, useRef, useState } from "react";
import { PixelRatio, View, type ViewInstance } from "react-native";
import type { CardContent } from "./card-content";
import { CardFrame } from "./card-frame";
import { calculateCaptureSizes, type Size } from "./card-size";
import { ShareCard } from "./share-card";

export interface CaptureTarget {
  viewRef: RefObject<ViewInstance | null>;
  /** In pixels. */
  imageSize: Size;
}

interface CaptureViewProps {
  content: CardContent;
  /** Called once the card is laid out and its photo is displayed. */
  onReady: (target: CaptureTarget) => void;
  onPhotoError: () => void;
}

/**
 * An invisible copy of the card at the size of the image, independent of the preview's scale and
 * scroll position. Fonts need no wait here: `FontProvider` loads them before any screen mounts.
 */
export function CaptureView({ content, onReady, onPhotoError }: CaptureViewProps) {
  const viewRef = useRef<ViewInstance>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const [isPhotoPending, setIsPhotoPending] = useState(content.photoPath !== null);
  const { imageSize, viewSize } = useMemo(
    () => calculateCaptureSizes(cardHeight, PixelRatio.get()),
    [cardHeight],
  );

  useEffect(() => {
    if (imageSize.height === 0 || isPhotoPending) return;
    // The native view receives `viewSize` only after this commit is mounted.
    const frameId = requestAnimationFrame(() => onReady({ viewRef, imageSize }));
    return () => cancelAnimationFrame(frameId);
  }, [imageSize, isPhotoPending, onReady]);

  return (
    <View
      aria-hidden
      testID="capture-view"
      className="pointer-events-none absolute inset-0 overflow-hidden opacity-0"
    >
      <CardFrame ref={viewRef} size={viewSize} onCardLayout={setCardHeight}>
        <ShareCard
          content={content}
          onPhotoDisplay={() => setIsPhotoPending(false)}
          onPhotoError={onPhotoError}
        />
      </CardFrame>
    </View>
  );
}
