import { defineStrings } from '@/i18n/define-strings';

export default defineStrings(
  {
    all: 'All',
    emptyTitle: 'Follow a speaker or keyword to start',
    emptyHint: 'Their remarks in the Diet gather here, straight from the official minutes.',
    findSpeaker: 'Speaker search',
    addKeyword: 'Add keyword',
  },
  {
    all: 'すべて',
    emptyTitle: '発言者かキーワードをフォローして始めましょう',
    emptyHint: '国会での発言が、公式の会議録からここに集まります。',
    findSpeaker: '発言者を探す',
    addKeyword: 'キーワードを追加',
  },
);
