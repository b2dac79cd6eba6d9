export function formatClassLink(code: string): string {
  return `terrapin://class/${code}`;
}

/** Returns the unvalidated code of the first class link in `text`. */
export function findLinkedCode(text: string): string | null {
  return /\/class\/([\w-]{1,32})/i.exec(text)?.[1] ?? null;
}
