import { useEffect, useRef } from "react";

/** Calls `onChange` after each render that changes `value`, but not after the first render. */
export function useChangeEffect(value: unknown, onChange: () => void): void {
  const previousValueRef = useRef(value);
  useEffect(() => {
    if (previousValueRef.current === value) return;
    previousValueRef.current = value;
    onChange();
  });
}
