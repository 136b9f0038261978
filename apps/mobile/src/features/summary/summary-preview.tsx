import { summaryParser } from '@reader/core';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Markdown, { type ASTNode, parser, type RenderFunction, renderRules } from 'react-native-markdown-display';
import { openInBrowser } from '@/services/online/open-in-browser';
import { type Colours, fonts, GUTTER, radii, typeScale, useColours } from '@/ui';
import { tableRules } from './table-rules';

const HEADINGS = [typeScale.title, typeScale.heading, typeScale.bookTitle, ...Array(3).fill(typeScale.strong)];

/** The library's own headings are not announced as such. */
const heading: RenderFunction = (node, children) => (
  <View key={node.key} role="heading" accessible style={styles.heading}>
    {children}
  </View>
);

/** Shown every list around an item, the library gives bullets to numbers that are nested in bullets. */
const listItem: RenderFunction = (node, children, parents, ...rest) =>
  renderRules['list_item']?.(node, children, parents.slice(0, 1), ...rest);

const rules = {
  ...Object.fromEntries(HEADINGS.map((_, at) => [`heading${at + 1}`, heading])),
  ...tableRules,
  list_item: listItem,
};

function markdownStyles(colours: Colours): StyleSheet.NamedStyles<Record<string, unknown>> {
  const boxed = { backgroundColor: colours.card, borderColor: colours.border };
  const code = { ...boxed, fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', fontSize: 14 };
  const codeBlock = { ...code, marginVertical: 6, borderRadius: radii.field };
  return {
    ...Object.fromEntries(HEADINGS.map((type, at) => [`heading${at + 1}`, type])),
    body: { ...typeScale.body, color: colours.text },
    paragraph: { marginTop: 6, marginBottom: 6 },
    strong: { fontFamily: fonts.sansBold, fontWeight: 'normal' },
    // The app's own faces have no italic, and iOS won't slant them.
    em: Platform.OS === 'ios' ? { fontFamily: 'System' } : {},
    link: { color: colours.accentText },
    blockquote: {
      ...typeScale.quote,
      ...boxed,
      borderColor: colours.accent,
      marginLeft: 0,
      marginVertical: 6,
      paddingHorizontal: 12,
    },
    code_inline: { ...code, padding: 0, borderWidth: 0 },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { backgroundColor: colours.border, marginVertical: 12 },
    table: { borderColor: colours.border, borderBottomWidth: 0, marginVertical: 6 },
    tr: { borderColor: colours.border },
    th: { fontFamily: fonts.sansBold },
  };
}

/** False keeps the library from opening the link itself. */
function openLink(url: string): boolean {
  void openInBrowser(url);
  return false;
}

/** The top-level nodes, each as a tree of its own. The library's types say less than it takes and gives. */
const blocksOf = (markdown: string): ASTNode[][] =>
  (parser(markdown, (tree) => tree as never, summaryParser()) as ASTNode[]).map((node) => [node]);

/** Only the blocks near the screen are drawn, since a long summary has thousands. */
export function SummaryPreview({ markdown }: { markdown: string }): ReactElement {
  const colours = useColours();
  const style = useMemo(() => markdownStyles(colours), [colours]);
  const blocks = useMemo(() => blocksOf(markdown), [markdown]);
  return (
    <FlashList
      testID="summary-preview"
      tabIndex={0}
      data={blocks}
      renderItem={({ item }) => (
        <View style={item[0]?.attributes['dir'] === 'rtl' && styles.fromRight}>
          <Markdown markdownit={summaryParser()} rules={rules} style={style} onLinkPress={openLink}>
            {item as unknown as ReactNode}
          </Markdown>
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingTop: 0 },
  fromRight: Platform.OS === 'web' ? { writingDirection: 'rtl' } : { direction: 'rtl' },
  heading: { flexDirection: 'row', marginTop: 12, marginBottom: 4 },
});
