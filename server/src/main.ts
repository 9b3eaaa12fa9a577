import { Worker } from 'node:worker_threads';
// sharp requires the main thread to load it before any worker does.
import 'sharp';

// V8 sizes the main thread's heap by the host's memory, and on a large host lets garbage reach four times the
// live data. A worker's heap is sized by its own limits.
const server = new Worker(new URL('./server.worker.js', import.meta.url), {
  resourceLimits: { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 24 },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.postMessage('close'));
server.on('exit', (exitCode) => (process.exitCode = exitCode));
