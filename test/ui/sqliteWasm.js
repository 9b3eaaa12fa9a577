// Replaces @sqlite.org/sqlite-wasm under Jest; see environment.js.
module.exports = globalThis.initializeSqlite;
