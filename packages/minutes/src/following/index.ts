export * from './census.ts';
export * from './hits.ts';
