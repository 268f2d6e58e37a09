import { gt, sql } from 'drizzle-orm';
import { integer, json, pgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database';
import type { UsdaPart } from './usda-tables';

const PAGE = 2000;

// FoodData Central is too large to join in memory, so its parts wait in a temporary table.
const staged = pgTable('usda_parts', {
  id: integer('id').notNull(),
  part: json('part').notNull(),
});

export interface StagedPart {
  id: number;
  part: UsdaPart;
}

/** `db` must be a transaction, whose end drops the table. */
export async function prepareUsdaJoin(db: Database): Promise<void> {
  await db.execute(sql`create temporary table ${staged} (id integer, part json) on commit drop`);
}

export async function stageUsdaParts(db: Database, parts: StagedPart[]): Promise<void> {
  await db.execute(sql`
    insert into ${staged}
    select * from json_populate_recordset(null::${staged}, ${JSON.stringify(parts)}::text::json)`);
}

/** Each food's parts, by rising id: a product's newest record comes last and replaces the others. */
export async function* stagedUsdaFoods(db: Database) {
  await db.execute(sql`create index on ${staged} (id)`);
  await db.execute(sql`analyze ${staged}`);
  for (let after: number | undefined = -1; after !== undefined;) {
    const page: { id: number; parts: UsdaPart[] }[] = await db
      .select({ id: staged.id, parts: sql<UsdaPart[]>`json_agg(${staged.part})` })
      .from(staged)
      .where(gt(staged.id, after))
      .groupBy(staged.id)
      .orderBy(staged.id)
      .limit(PAGE);
    yield* page;
    after = page.at(-1)?.id;
  }
}
