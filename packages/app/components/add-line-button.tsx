import { Button } from "@dabba/ui/elements/button";
import { mergeClasses } from "@dabba/ui/utils/merge-classes";
import Plus from "lucide-react-native/icons/plus";
import type { ComponentProps } from "react";

/** The last row of a list of spices, ingredients or steps. */
export function AddLineButton({ className, ...props }: ComponentProps<typeof Button>) {
  return (
    <Button
      icon={Plus}
      variant="ghost"
      className={mergeClasses("min-h-[48px] justify-start px-0", className)}
      {...props}
    />
  );
}
