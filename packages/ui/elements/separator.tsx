import { Children, Fragment, isValidElement, memo, type PropsWithChildren } from "react";
import { View } from "react-native";
import { Deferred } from "./deferred";

export const Separator = memo(function Separator() {
  return <View className="h-px bg-border" />;
});

interface SeparatedRowsProps extends PropsWithChildren {
  /** The rows after this many mount after the first paint. */
  initialRowCount?: number;
}

/** Renders its child elements with a separator between each pair. */
export function SeparatedRows({ initialRowCount, children }: SeparatedRowsProps) {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Separator />}
        {row}
      </Fragment>
    ));
  if (initialRowCount === undefined) return rows;
  return <Deferred fallback={rows.slice(0, initialRowCount)}>{rows}</Deferred>;
}
