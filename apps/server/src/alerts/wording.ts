import type { Alert, Language, WatchedFollow } from '@parliament/minutes/backend';

export interface News extends Pick<WatchedFollow, 'kind' | 'term'> {
  hits: number;
}

type Wording = Record<News['kind'], (term: string, hits: number) => string> & {
  title: string;
  digest: (follows: number) => string;
};

const WORDINGS: Record<Language, Wording> = {
  en: {
    title: 'New in the Diet minutes',
    keyword: (term, hits) =>
      `${hits} new ${hits === 1 ? 'remark mentions' : 'remarks mention'} keyword ${term}`,
    speaker: (name, hits) => `${hits} new ${hits === 1 ? 'remark' : 'remarks'} by ${name}`,
    digest: (follows) => `${follows} more of your follows have new remarks`,
  },
  ja: {
    title: '国会会議録の新着',
    keyword: (term, hits) => `キーワード「${term}」を含む新しい発言が${hits}件あります`,
    speaker: (name, hits) => `${name}さんの新しい発言が${hits}件あります`,
    digest: (follows) => `ほか${follows}件のフォローに新しい発言があります`,
  },
};

/** The news of one follow, or a digest of several. */
export function alertText(language: Language, news: readonly News[]): Pick<Alert, 'title' | 'body'> {
  const wording = WORDINGS[language];
  const only = news.length === 1 ? news[0] : undefined;
  return {
    title: wording.title,
    body: only ? wording[only.kind](only.term, only.hits) : wording.digest(news.length),
  };
}
