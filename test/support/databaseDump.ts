/** Every row of every table, as one string to search. */
export async function dumpDatabase(db, excludedTables = []) {
  const tables = await db.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1) ORDER BY 1`,
    [excludedTables],
  );
  const lines = [];
  for (const { tablename } of tables) {
    const rows = await db.query(`SELECT to_json(t)::text AS json FROM ${tablename} t ORDER BY 1`);
    lines.push(...rows.map(({ json }) => `${tablename} ${json}`));
  }
  return lines.join('\n');
}
