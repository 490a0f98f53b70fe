const LETTER_NAMES = `e bi si di i ef ji ech ai je ke el em en o pi kyu ar es ti
  yu vi dablyu eks vai jed`.split(/\s+/);

const INITIALS = /\b[A-Z]+\b/g;

const nameOf = (capital: string): string | undefined =>
  LETTER_NAMES[capital.charCodeAt(0) - 'A'.charCodeAt(0)];

/** "LB Nagar" as "elbi Nagar": Hindi and Telugu write initials as spoken. */
export function spellInitials(name: string): string {
  return name.replace(INITIALS, (initials) =>
    Array.from(initials, nameOf).join(''),
  );
}
