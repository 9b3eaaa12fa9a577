import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

/**
 * Compiles SQLite's WebAssembly while its JavaScript loads. Chromium also keeps a dynamic import's compiled code
 * between launches, which it does not for a worker's own script.
 */
export async function loadSqlite(): Promise<Sqlite3Static> {
  const [{ default: initializeSqlite }, wasmModule] = await Promise.all([
    import('@sqlite.org/sqlite-wasm'),
    WebAssembly.compileStreaming(fetch('sqlite3.wasm')),
  ]);
  return new Promise((resolve, reject) => {
    // The package's types omit this hook of Emscripten's.
    const emscriptenOptions: object = {
      instantiateWasm(
        imports: WebAssembly.Imports,
        receiveInstance: (instance: WebAssembly.Instance) => void,
      ) {
        WebAssembly.instantiate(wasmModule, imports).then(receiveInstance, reject);
        return {};
      },
    };
    initializeSqlite(emscriptenOptions).then(resolve, reject);
  });
}
