import { Children, Fragment, isValidElement, memo, type PropsWithChildren } from "react";
import { View } from "react-native";

export const Separator = memo(function Separator() {
  return <View className="h-px bg-border" />;
});

/** Renders its child elements with a separator between each pair. */
export function SeparatedRows({ children }: PropsWithChildren) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Separator />}
        {row}
      </Fragment>
    ));
}
