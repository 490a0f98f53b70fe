import {
  Text,
  View,
  type Role,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import type {
  ASTNode,
  RenderFunction,
  RenderRules,
} from 'react-native-markdown-display';
import { isOpenable } from '../../domain/article-text';
import { ArticleLink } from './article-link';
import { ArticleTable } from './article-table';
import type { MarkdownStyles } from './markdown-styles';

/** Where a node leads, if it is a link that may be followed. */
function targetOf({ type, attributes }: ASTNode): string | undefined {
  const url = type.endsWith('link') ? String(attributes.href) : '';
  return isOpenable(url) ? url : undefined;
}

/** Draws a block as the library would, with a role for screen readers. */
function block(role: Role, level?: number): RenderFunction {
  return function renderBlock(
    { key, type },
    children,
    _parents,
    styles: Record<string, ViewStyle>,
  ) {
    return (
      <View
        key={key}
        role={role}
        aria-level={level}
        accessible={role === 'heading'}
        style={styles[`_VIEW_SAFE_${type}`]}
      >
        {children}
      </View>
    );
  };
}

const listItem: RenderFunction = (
  { key, index },
  children,
  [list],
  styles: MarkdownStyles,
  inherited: TextStyle,
) => (
  <View key={key} role="listitem" style={styles.list_item}>
    <Text style={[inherited, styles.marker]}>
      {list?.type === 'ordered_list'
        ? `${Number(list.attributes.start ?? 1) + index}.`
        : '•'}
    </Text>
    <View style={styles.itemContent}>{children}</View>
  </View>
);

const text: RenderFunction = (
  { key, content },
  _children,
  parents,
  styles: MarkdownStyles,
  inherited: TextStyle,
) => (
  <Text
    key={key}
    style={[inherited, parents.some(targetOf) && styles.openable]}
  >
    {content || ' '}
  </Text>
);

const link: RenderFunction = (node, children) => {
  const url = targetOf(node);
  return url ? (
    <ArticleLink key={node.key} url={url}>
      {children}
    </ArticleLink>
  ) : (
    <Text key={node.key}>{children}</Text>
  );
};

export const markdownRules: RenderRules = {
  heading1: block('heading', 2),
  heading2: block('heading', 2),
  heading3: block('heading', 3),
  heading4: block('heading', 4),
  heading5: block('heading', 5),
  heading6: block('heading', 6),
  bullet_list: block('list'),
  ordered_list: block('list'),
  list_item: listItem,
  table: ({ key }, children) => (
    <ArticleTable key={key}>{children}</ArticleTable>
  ),
  tr: block('row'),
  th: block('columnheader'),
  td: block('cell'),
  link,
  blocklink: link,
  text,
  // A line break in the file is only a space on screen.
  softbreak: text,
  // Loading an image would tell its host who is reading, so it is described.
  image: (node, children, parents, styles: MarkdownStyles) =>
    text(node, children, parents, styles, styles.description),
};
