import type { SpiceLine } from "@dabba/domain/model/recipe";
import { calculateSpiceRatio } from "@dabba/domain/proportions/spice-ratio";
import { Text } from "@dabba/ui/elements/text";
import { NO_BREAK_SPACE, preventLineBreaks } from "@dabba/ui/utils/line-breaks";
import { type ComponentProps, Fragment } from "react";
import { Text as TextSpan } from "react-native";

/** A longer name may not fit on one line, so it can wrap between its words. */
const MAX_UNBROKEN_NAME_LENGTH = 16;

function preventNameBreaks(name: string): string {
  return name.length > MAX_UNBROKEN_NAME_LENGTH ? name : preventLineBreaks(name);
}

type RatioLineProps = ComponentProps<typeof Text> & { spices: readonly SpiceLine[] };

/** "Cumin 3 : Coriander 2 : Turmeric 1", with each term in bold on the line of its name. */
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
