/** Returns a valid UUID that ends in `index`. */
export function buildId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
