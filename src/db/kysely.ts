import type * as KyselyModule from 'kysely';

// Hermes rejects a dynamic import() in Kysely's ES build, so values come from its CommonJS build.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const kysely: typeof KyselyModule = require('kysely');

export const { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler, sql } = kysely;
