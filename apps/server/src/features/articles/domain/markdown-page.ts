/** An article in one language. */
export interface MarkdownPage {
  title: string;
  body: string;
}

const FRONT_MATTER = /^---\n.*?\n---\n/s;

// Word processors put a no-break space where Markdown needs a plain one.
const UNBROKEN_MARK = /^( *(?:#+|[-*+>]|\d+\.))\u00A0/gm;

// `# Title`, with or without closing hashes, or a title underlined with `===`.
const TITLE = /^(?:#+ *([^#\s].*?)(?: +#+)?|(.+)\n *=+)[ \t]*(?:\n|$)/;

/** Splits a file's text at its title. Gives nothing if it starts with none. */
export function parsePage(text: string): MarkdownPage | undefined {
  const page = text
    .replace(/\r\n?/g, '\n')
    .replace(UNBROKEN_MARK, '$1 ')
    .replace(FRONT_MATTER, '')
    .trim();
  const [heading = '', hashed, underlined] = TITLE.exec(page) ?? [];
  const title = (hashed ?? underlined)?.trim();
  return title ? { title, body: page.slice(heading.length).trim() } : undefined;
}

export function formatPage({ title, body }: MarkdownPage): string {
  return `# ${title}\n\n${body}`;
}
