import type { SpiceLine } from "@dabba/domain/model/recipe";
import { calculateSpiceRatio } from "@dabba/domain/proportions/spice-ratio";
import { Text } from "@dabba/ui/elements/text";
import { type ComponentProps, Fragment } from "react";
import { Text as TextSpan } from "react-native";

/** Keeps a term and its colon on the line of the name. */
const NO_BREAK_SPACE = "\u00A0";

type RatioLineProps = ComponentProps<typeof Text> & { spices: readonly SpiceLine[] };

/** "Cumin 3 : Coriander 2 : Turmeric 1", with the terms in bold. */
export function RatioLine({ spices, ...textProps }: RatioLineProps) {
  return (
    <Text {...textProps}>
      {calculateSpiceRatio(spices).map(({ key, name, value }, index) => (
        <Fragment key={key}>
          {index > 0 && `${NO_BREAK_SPACE}: `}
          {name + NO_BREAK_SPACE}
          <TextSpan className="font-bold">{value}</TextSpan>
        </Fragment>
      ))}
    </Text>
  );
}
