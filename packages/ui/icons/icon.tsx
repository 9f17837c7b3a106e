import type { LucideIcon, LucideProps } from "lucide-react-native";
import { cssInterop } from "nativewind";
import { memo } from "react";
import { mergeClasses } from "../utils/merge-classes";

export type IconComponent = LucideIcon;

interface IconProps extends LucideProps {
  as: IconComponent;
}

function Glyph({ as: Component, ...props }: IconProps) {
  return <Component {...props} />;
}

cssInterop(Glyph, { className: { target: "style", nativeStyleToProp: { color: true } } });

/** A decorative Lucide icon, coloured by a `text-*` class. */
export const Icon = memo(function Icon({ className, size = 20, ...props }: IconProps) {
  return (
    <Glyph className={mergeClasses("shrink-0 text-foreground", className)} size={size} {...props} />
  );
});
