/**
 * Yields a query's rows in pages, ordered by a unique column, so that memory stays flat and no
 * statement holds the database for long.
 */
export async function* walk(query, column, pageSize = 1000) {
  const key = column.split('.').at(-1);
  const nextPage = () => query.clone().orderBy(column).limit(pageSize);
  let rows = await nextPage();
  while (rows.length > 0) {
    yield rows;
    rows =
      rows.length < pageSize
        ? []
        : await nextPage().where(column, '>', rows.at(-1)[key]);
  }
}
