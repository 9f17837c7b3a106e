import { formatSaltGrams } from "@dabba/domain/amounts/format-amount";
import { previewSalt } from "@dabba/domain/forms/blend-form";
import {
  formatSaltBasis,
  formatSaltTeaspoons,
  hasSaltBasis,
  NO_SALT_BASIS_MESSAGE,
} from "@dabba/domain/scaling/salt";
import { Text } from "@dabba/ui/elements/text";
import { useWatch } from "react-hook-form";
import type { BlendControl } from "./blend-form";

/** Returns "8.0 g (≈ 1¼ tsp)" for the current values, or undefined if there is no salt figure. */
export function useSaltText(control: BlendControl): string | undefined {
  const salt = useWatch({ control, compute: previewSalt });
  if (!salt || !hasSaltBasis(salt)) return undefined;
  const teaspoonsText = formatSaltTeaspoons(salt.saltGrams);
  return formatSaltGrams(salt.saltGrams) + (teaspoonsText ? ` (${teaspoonsText})` : "");
}

export function SaltTotal({ control }: { control: BlendControl }) {
  const saltText = useSaltText(control);
  return saltText ? <Text variant="secondary">Salt {saltText}</Text> : null;
}

export function SaltExplanation({ control }: { control: BlendControl }) {
  const salt = useWatch({ control, compute: previewSalt });
  return (
    <Text variant="secondary" className="px-1">
      {salt &&
        (hasSaltBasis(salt) ? `Salt is ${formatSaltBasis(salt)}. ` : `${NO_SALT_BASIS_MESSAGE} `)}
      Water and stock count too, so list them.
    </Text>
  );
}
