const NOT_A_PARAGRAPH = /^([#>|]|[-*+] |\d+[.)] |```|---|!\[)/;
const LINK = /!?\[([^\]]*)\]\([^)]*\)/g;
const EMPHASIS = /[*`~]|\b_+|_+\b/g;

/** Whether an article may lead there: to a secure site or a phone number. */
export function isOpenable(url: string): boolean {
  return /^(https:\/\/|tel:\+?[\d-]+$)/i.test(url);
}

/** An article's first paragraph, without its Markdown marks. */
export function summaryOf(markdown: string): string {
  const paragraph = markdown
    .trim()
    .split(/\n\s*\n/)
    .find((block) => !NOT_A_PARAGRAPH.test(block));
  return (paragraph ?? '')
    .replace(LINK, '$1')
    .replace(EMPHASIS, '')
    .replace(/\s+/g, ' ');
}
