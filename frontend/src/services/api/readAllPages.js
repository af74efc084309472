const MAX_PAGE_SIZE = 200;

/** Joins the items of every page that `readPage({cursor, limit})` resolves with. */
export async function readAllPages(readPage) {
  const items = [];
  let page = { hasMore: true };
  while (page.hasMore) {
    page = await readPage({ cursor: page.nextCursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
  }
  return items;
}
