import { Client } from 'pg';

type Backup = Record<string, object[]>;

async function connected(url: string, work) {
  const client = new Client(url);
  await client.connect();
  return work(client).finally(() => client.end());
}

export const query = (url: string, text: string, values?: unknown[]) =>
  connected(url, (client) => client.query(text, values));

/** Every row of the product's tables, by table. */
export function backUp(url: string): Promise<Backup> {
  return connected(url, async (client) => {
    const backup = {};
    const tables = await client.query(
      `select tablename from pg_tables where schemaname = 'public' order by 1`,
    );
    for (const { tablename } of tables.rows) {
      const { rows } = await client.query(
        `select to_json(each) as row from ${tablename} as each order by each::text`,
      );
      backup[tablename] = rows.map(({ row }) => row);
    }
    return backup;
  });
}

/** A table whose rows point at others that are not there yet goes to the back of the line. */
export function restoreBackup(url: string, backup: Backup): Promise<void> {
  return connected(url, async (client) => {
    const line = Object.keys(backup);
    await client.query(`truncate ${line.join()} cascade`);
    for (const table of line) {
      const insert = `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`;
      await client.query(insert, [JSON.stringify(backup[table])]).catch((error) => {
        if (error.code !== '23503' || line.length > 1000) throw error;
        line.push(table);
      });
    }
  });
}
