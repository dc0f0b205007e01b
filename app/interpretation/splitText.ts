import {MAX_TEXT_LENGTH} from '../../contract/limits';

/** Each pattern matches the longest prefix that ends at a boundary. The best boundary is first. */
const PREFIX_PATTERNS = [
  /^[^]*(?:[.!?؟۔।]\s|[。！？။។\n])/,
  /^[^]*[\s，、]/,
  // Anywhere but inside a surrogate pair.
  /^[^]*[^\ud800-\udbff]/,
];

function getFirstPartLength(text: string): number {
  const head = text.slice(0, MAX_TEXT_LENGTH);
  const prefix = PREFIX_PATTERNS.map(pattern => pattern.exec(head)?.[0]).find(
    Boolean,
  );
  return (prefix ?? head).length;
}

/** Splits `text` into trimmed parts of at most `MAX_TEXT_LENGTH`. Blank text has no parts. */
export function splitText(text: string): string[] {
  const parts: string[] = [];
  let remainder = text.trim();
  while (remainder.length > MAX_TEXT_LENGTH) {
    const partLength = getFirstPartLength(remainder);
    parts.push(remainder.slice(0, partLength).trim());
    remainder = remainder.slice(partLength).trim();
  }
  return remainder ? [...parts, remainder] : parts;
}
