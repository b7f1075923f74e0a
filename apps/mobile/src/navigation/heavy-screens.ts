// These bring the gesture, animation, chart and picker libraries with them.
export { default as ArchiveScreen } from '@/archive/screens/ArchiveScreen';
export { default as KeywordScreen } from '@/keywords/screens/KeywordScreen';
export { default as KeywordsScreen } from '@/keywords/screens/KeywordsScreen';
