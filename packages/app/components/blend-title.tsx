import { Text } from "@dabba/ui/elements/text";

/** Above this length, the title size would take over a small screen. */
const LONG_NAME_LENGTH = 36;

export function BlendTitle({ name }: { name: string }) {
  const className = name.length > LONG_NAME_LENGTH ? "text-2xl tracking-tight" : undefined;
  return (
    <Text role="heading" variant="title" className={className}>
      {name}
    </Text>
  );
}
