import type { SpiceLine } from "@dabba/domain/model/recipe";
import { calculateSpiceRatio } from "@dabba/domain/proportions/spice-ratio";
import { Text } from "@dabba/ui/elements/text";
import { type ComponentProps, Fragment } from "react";
import { Text as TextSpan } from "react-native";

/** Keeps a term and its colon on the line of the name. */
const NO_BREAK_SPACE = "\u00A0";

/** A longer name may not fit on one line, so it can wrap between its words. */
const MAX_UNBROKEN_NAME_LENGTH = 16;

function preventNameBreaks(name: string): string {
  return name.length > MAX_UNBROKEN_NAME_LENGTH ? name : name.replaceAll(" ", NO_BREAK_SPACE);
}

type RatioLineProps = ComponentProps<typeof Text> & { spices: readonly SpiceLine[] };

/** "Cumin 3 : Coriander 2 : Turmeric 1", with the terms in bold. */
export function RatioLine({ spices, ...textProps }: RatioLineProps) {
  return (
    <Text {...textProps}>
      {calculateSpiceRatio(spices).map(({ key, name, value }, index) => (
        <Fragment key={key}>
          {index > 0 && `${NO_BREAK_SPACE}: `}
          {preventNameBreaks(name) + NO_BREAK_SPACE}
          <TextSpan className="font-bold">{value}</TextSpan>
        </Fragment>
      ))}
    </Text>
  );
}
