export * from './month-counts.ts';
export * from './narrowing.ts';
export * from './numbers.ts';
export * from './recent.ts';
export * from './trend.ts';
export * from './who.ts';
export * from './wordings.ts';
