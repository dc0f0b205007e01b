/** Removes what keyboards and pasting add: spaces, capitals, full-width forms and invisible marks. */
export function normalizeEmail(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s\u200B-\u200F\u202A-\u202E]/g, '')
    .toLowerCase();
}

export function isEmail(email: string): boolean {
  return /^[^@]+@[^@]+\.[^@]+$/.test(email);
}
