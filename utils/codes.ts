/** Splits a code into groups of five characters, which are easier to read aloud. */
export function formatCode(code: string): string {
  return code.replace(/(\w{5})(?=\w)/g, '$1-');
}
