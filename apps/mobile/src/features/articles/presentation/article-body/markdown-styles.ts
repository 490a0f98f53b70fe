import type { Language } from '@jodi/railway/language';
import { PixelRatio, type TextStyle, type ViewStyle } from 'react-native';
import { textStyle } from '@/core/theme/text-style';
import { radius, space, type Colors } from '@/core/theme/tokens';

/** By the type of a node. Text takes on the styles of the nodes around it. */
export type MarkdownStyles = Record<string, TextStyle & ViewStyle>;

// Paragraphs need more air than the app's short lines.
const EXTRA_LEADING = 3;

const CELL_WIDTH_IN_EMS = 5.5;

export function markdownStyles(
  script: Language,
  colors: Colors,
): MarkdownStyles {
  const { lineHeight, ...font } = textStyle(script, 'body');
  const prose = { ...font, lineHeight: lineHeight + EXTRA_LEADING };
  const bold = { fontFamily: textStyle(script, 'body', true).fontFamily };
  const heading = { ...textStyle(script, 'title', true), marginTop: space.m };
  const subheading = { ...bold, marginTop: space.xs };
  const panel = {
    padding: space.m,
    borderRadius: radius.block,
    backgroundColor: colors.card,
  };
  const cell = {
    flexGrow: 1,
    width: CELL_WIDTH_IN_EMS * font.fontSize * PixelRatio.getFontScale(),
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  };

  return {
    body: { ...prose, gap: space.m, color: colors.text },
    heading1: heading,
    heading2: heading,
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    strong: bold,
    em: { fontStyle: 'italic' },
    openable: { color: colors.link, textDecorationLine: 'underline' },
    description: { ...prose, color: colors.muted },
    bullet_list: { gap: space.xs },
    ordered_list: { gap: space.xs },
    list_item: { flexDirection: 'row', gap: space.s },
    marker: { minWidth: space.xl, textAlign: 'center', color: colors.muted },
    itemContent: { flex: 1, gap: space.xs },
    blockquote: { ...panel, gap: space.s, backgroundColor: colors.brandTint },
    code_inline: { backgroundColor: colors.card },
    code_block: panel,
    fence: panel,
    hr: { height: 1, backgroundColor: colors.hairline },
    thead: { ...bold, backgroundColor: colors.card },
    tr: {
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderColor: colors.hairline,
    },
    th: cell,
    td: cell,
    // Without the library's margins and underline.
    paragraph: {},
    link: {},
  };
}
