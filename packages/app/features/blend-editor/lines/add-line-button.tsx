import { Button } from "@dabba/ui/elements/button";
import Plus from "lucide-react-native/icons/plus";
import type { ComponentProps } from "react";

export function AddLineButton(props: ComponentProps<typeof Button>) {
  return (
    <Button icon={Plus} variant="ghost" className="min-h-[48px] justify-start px-0" {...props} />
  );
}
