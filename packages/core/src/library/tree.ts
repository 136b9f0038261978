export interface TreeNode {
  id: string;
  parentId: string | null;
  order: number;
}

/** A row of a tree that is listed parents first. */
export interface Nested<Item> {
  item: Item;
  depth: number;
}

/**
 * Lists every node once. Edits on two devices can leave a node without its parent, or two nodes inside
 * each other: such nodes are shown at the top level.
 */
export function flattenTree<Node extends TreeNode>(nodes: readonly Node[]): Nested<Node>[] {
  const ids = new Set(nodes.map(({ id }) => id));
  const ordered = [...nodes].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
  const children = new Map<string | null, Node[]>();
  for (const node of ordered) {
    const parentId = node.parentId !== null && ids.has(node.parentId) ? node.parentId : null;
    const siblings = children.get(parentId) ?? [];
    siblings.push(node);
    children.set(parentId, siblings);
  }

  const rows: Nested<Node>[] = [];
  for (const top of [...(children.get(null) ?? []), ...ordered]) {
    const waiting = [{ item: top, depth: 0 }];
    for (let row = waiting.pop(); row; row = waiting.pop()) {
      if (!ids.delete(row.item.id)) continue;
      rows.push(row);
      for (const item of [...(children.get(row.item.id) ?? [])].reverse()) waiting.push({ item, depth: row.depth + 1 });
    }
  }
  return rows;
}

/** The index just past the last descendant of a row. */
export function subtreeEnd(rows: readonly { depth: number }[], index: number): number {
  let end = index + 1;
  while (end < rows.length && rows[end]!.depth > rows[index]!.depth) end++;
  return end;
}
