import * as Progress from "@rn-primitives/progress";
import { mergeClasses } from "../utils/merge-classes";

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** Clamped to the range from 0 to `max`. */
  value: number;
  max?: number;
  /** Styles the track. */
  className?: string;
  indicatorClassName?: string;
}

export function ProgressBar({
  label,
  value,
  max = 1,
  className,
  indicatorClassName,
}: ProgressBarProps) {
  const percent = max > 0 ? Math.min(Math.max(value / max, 0), 1) * 100 : 0;
  return (
    <Progress.Root
      aria-label={label}
      // React Native's accessibility value is an integer.
      value={Math.round(percent)}
      className={mergeClasses("h-1.5 overflow-hidden rounded-full bg-muted", className)}
    >
      <Progress.Indicator
        className={mergeClasses("h-full rounded-full bg-primary", indicatorClassName)}
        style={{ width: `${percent}%` }}
      />
    </Progress.Root>
  );
}
