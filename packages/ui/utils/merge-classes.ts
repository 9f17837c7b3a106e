import { type ClassValue, clsx } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins class names; of two conflicting classes, the later one applies. */
export function mergeClasses(...classes: ClassValue[]): string {
  return twMerge(clsx(classes));
}
