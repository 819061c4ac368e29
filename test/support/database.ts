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

/** Restores a backup. A table that fails on a foreign key is retried after the others. */
export function restoreBackup(url: string, backup: Backup): Promise<void> {
  return connected(url, async (client) => {
    const queue = Object.keys(backup);
    await client.query(`truncate ${queue.join()} cascade`);
    for (const table of queue) {
      const insert = `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`;
      await client.query(insert, [JSON.stringify(backup[table])]).catch((error) => {
        if (error.code !== '23503' || queue.length > 1000) throw error;
        queue.push(table);
      });
    }
  });
}
