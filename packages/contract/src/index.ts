export * from './errors.ts';
export * from './idDigest.ts';
export * from './routes.ts';
export * from './services.ts';
export * from './sync.ts';
