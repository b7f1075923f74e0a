export * from './protocol.ts';
export * from './summary.ts';
