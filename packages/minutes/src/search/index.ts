export * from './archive.ts';
export * from './speakers.ts';
