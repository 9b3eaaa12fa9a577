import type { RawBuilder } from 'kysely';

import { sql } from './kysely';
import type { Database, Flag, Json } from './schema';

/** Joins the caller's transaction if there is one, so that operations compose. */
export function runInTransaction<Result>(
  db: Database,
  run: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.isTransaction ? run(db) : db.transaction().execute(run);
}

/** The right side of `in`, as one parameter, so that the list's length has no limit. */
export function toSqlList<Value extends string | number>(values: readonly Value[]): RawBuilder<Value> {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

export function toJson<Value>(value: Value): Json<Value> {
  return JSON.stringify(value);
}

export function parseJson<Value>(json: Json<Value>): Value {
  return JSON.parse(json);
}

export function parseNullableJson<Value>(json: Json<Value> | null): Value | null {
  return json === null ? null : parseJson(json);
}
