import { SHADOWS } from "@dabba/ui/theme/shadows";
import { useLayoutWidth } from "@dabba/ui/utils/use-layout-width";
import { type PropsWithChildren, useState } from "react";
import { View } from "react-native";
import { CardFrame } from "./card-frame";
import { scaleCardSize } from "./card-size";

/** Both gutters and both borders. */
const HORIZONTAL_INSET = 34;

/** Shows a card scaled to the width of the screen. */
export function CardPreview({ children }: PropsWithChildren) {
  const { width, onLayout } = useLayoutWidth(HORIZONTAL_INSET);
  const [cardHeight, setCardHeight] = useState(0);
  return (
    <View style={SHADOWS.card} className="overflow-hidden rounded-xl border border-border">
      <View onLayout={onLayout}>
        <CardFrame size={scaleCardSize(cardHeight, width)} onCardLayout={setCardHeight}>
          {children}
        </CardFrame>
      </View>
    </View>
  );
}
