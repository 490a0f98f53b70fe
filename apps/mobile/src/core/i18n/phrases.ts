type Part = string | false | undefined;

/** Facts on one quiet line. */
export function line(...parts: Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Facts as one sentence, for a screen reader. */
export function sentence(...parts: Part[]): string {
  return line(...parts).replaceAll(' · ', ', ');
}
