import { PixelRatio, ScrollView, StyleSheet, View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';

/** In points: the room for one character of a word that must not break, and of a line that may. */
const CHARACTER = { word: 9.5, line: 7.5 };
const WRAP_WIDTH = 200;
const PADDING = 8;
const ALIGNMENTS: Record<string, 'center' | 'flex-end'> = {
  'text-align:center': 'center',
  'text-align:right': 'flex-end',
};

const textOf = (node: ASTNode): string =>
  node.children.length > 0 ? node.children.map(textOf).join('') : node.content;

function widthFor(text: string): number {
  const longestWord = Math.max(0, ...text.split(' ').map(({ length }) => length));
  const width = Math.max(longestWord * CHARACTER.word, Math.min(WRAP_WIDTH, text.length * CHARACTER.line));
  return width * PixelRatio.getFontScale() + 2 * PADDING;
}

const knownWidths = new WeakMap<ASTNode, number[]>();

/** Rows are laid out one by one, so their cells must be told how wide each column is. */
function columnWidths(table: ASTNode): number[] {
  const widths = knownWidths.get(table) ?? [];
  if (knownWidths.has(table)) return widths;
  for (const row of table.children.flatMap((part) => part.children)) {
    row.children.forEach((cell, column) => (widths[column] = Math.max(widths[column] ?? 0, widthFor(textOf(cell)))));
  }
  knownWidths.set(table, widths);
  return widths;
}

const cell: RenderFunction = (node, children, [row, , table]) => {
  const width = table && row && columnWidths(table)[row.children.indexOf(node)];
  return (
    <View
      key={node.key}
      role="cell"
      style={[styles.cell, { width, alignItems: ALIGNMENTS[String(node.attributes['style'])] }]}
    >
      {children}
    </View>
  );
};

/** A table wider than the screen scrolls sideways, where the library would break its numbers. */
export const tableRules: RenderRules = {
  th: cell,
  td: cell,
  tr: (node, children, _, given) => (
    <View key={node.key} role="row" style={given._VIEW_SAFE_tr}>
      {children}
    </View>
  ),
  table: (node, children, _, given) => (
    <ScrollView key={node.key} horizontal tabIndex={0} contentContainerStyle={styles.grown}>
      <View role="table" style={[given._VIEW_SAFE_table, styles.grown]}>
        {children}
      </View>
    </ScrollView>
  ),
};

const styles = StyleSheet.create({
  grown: { flexGrow: 1 },
  cell: { flexGrow: 1, paddingHorizontal: PADDING, paddingVertical: 5 },
});
