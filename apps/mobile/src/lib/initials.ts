import { withoutTitle } from "@fieldvisit/shared";

/** "Dr. Ana María Peña" as "AP". */
export function initialsOf(name: string): string {
  const [first = "", ...rest] = withoutTitle(name)
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (first + (rest.at(-1) ?? "")).toUpperCase();
}
