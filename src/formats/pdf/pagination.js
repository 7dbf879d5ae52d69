// A node is a row, {height, items}, or an array of nodes that belong on one page.

export function createSpacer(height) {
  return {height, items: [], isSpacer: true};
}

export function measureNode(node) {
  return Array.isArray(node)
    ? node.reduce((sum, child) => sum + measureNode(child), 0)
    : node.height;
}

/**
 * Returns pages as arrays of items, with y measured from the top of the content.
 * A node is split only when it is taller than `pageHeight`.
 */
export function paginateNodes(nodes, pageHeight) {
  const pages = [[]];
  let top = 0;

  function addNode(node) {
    const height = measureNode(node);
    if (node.isSpacer) {
      top += top > 0 ? height : 0;
      return;
    }
    if (height <= pageHeight && top + height > pageHeight) {
      pages.push([]);
      top = 0;
    }
    if (Array.isArray(node)) {
      node.forEach(addNode);
      return;
    }
    for (const item of node.items) {
      pages[pages.length - 1].push({...item, y: item.y + top});
    }
    top += height;
  }

  nodes.forEach(addNode);
  return pages;
}
