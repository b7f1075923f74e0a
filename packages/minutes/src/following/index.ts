export * from './census.ts';
export * from './feed.ts';
export * from './hits.ts';
export * from './read-state.ts';
export * from './tracks.ts';
export * from './rows.ts';
