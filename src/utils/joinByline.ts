/** A longer part may not fit on one line when the text is large. */
const MAX_UNBROKEN_LENGTH = 20;

function preventLineBreaks(part: string): string {
  return part.length <= MAX_UNBROKEN_LENGTH ? part.replaceAll(' ', '\u00a0') : part;
}

/** Joins the non-empty `parts` with dots, so that a line wraps after a dot and not inside a part. */
export function joinByline(parts: (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? [preventLineBreaks(part)] : [])).join('\u00a0· ');
}
