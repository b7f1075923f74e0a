import { defineStrings } from '@/i18n/define-strings';

export default defineStrings(
  {
    notifications: 'Notifications',
    master: 'Notify me of new remarks',
    masterHint: 'At most one a day for each follow. Choose which in Keywords or on a speaker’s profile.',
    watching: 'On for {{count}} follows',
    watching_one: 'On for 1 follow',
    storage: 'Storage',
    cache: 'Saved minutes and summaries',
    cacheHint:
      'Kept for reading offline. Clearing keeps your follows, what you have read and where you stopped.',
    clearCache: 'Clear cache',
    clearQuestion: 'Clear the cache?',
    clearWarning:
      'Meetings and summaries saved for offline reading are removed, and load again when you open them.',
    cleared: 'Cache cleared',
    privacy: 'What leaves this device',
    library: 'To the library',
    libraryIsTold: 'The names, words and meetings that you follow or look up, to fetch their minutes.',
    server: 'To this app’s server',
    serverIsTold:
      'Nothing, until you switch on a notification or ask for a summary. Then: a random install id, your platform, language, notification permission and push token, the follows that have notifications on, and the text of a meeting to summarise.',
    noServer: 'Nothing. This copy of the app has no server set up.',
    about: 'About',
    source: 'Source',
    attribution:
      'The minutes come from the National Diet Library’s Diet minutes search system (国会会議録検索システム, kokkai.ndl.go.jp). Speakers hold the copyright in their remarks.',
    independence: 'Independence',
    independenceStatement:
      'This app is independent of the government, the Diet, the library and any party or organisation. It is free, needs no account, and gives no one a score or a rank.',
  },
  {
    notifications: '通知',
    master: '新着の発言を通知する',
    masterHint: '通知はフォローごとに1日1回までです。対象はキーワード一覧と発言者のページで選べます。',
    watching: '{{count}}件のフォローでオン',
    storage: 'ストレージ',
    cache: '保存済みの会議録と要約',
    cacheHint: 'オフラインで読むために保存しています。消去しても、フォロー、既読、読みかけの位置は残ります。',
    clearCache: 'キャッシュを消去',
    clearQuestion: 'キャッシュを消去しますか？',
    clearWarning: 'オフライン用に保存した会議録と要約を削除します。次に開いたときに読み込み直します。',
    cleared: 'キャッシュを消去しました',
    privacy: '端末の外に送る情報',
    library: '国会図書館へ',
    libraryIsTold: '会議録を取得するため、フォローまたは検索した名前、語句、会議を送ります。',
    server: 'このアプリのサーバーへ',
    serverIsTold:
      '通知をオンにするか要約を依頼するまでは、何も送りません。その後は、ランダムなインストールID、端末の種類、言語、通知の許可状態とトークン、通知をオンにしたフォロー、要約する会議の本文を送ります。',
    noServer: '何も送りません。このアプリにはサーバーが設定されていません。',
    about: 'このアプリについて',
    source: '出典',
    attribution:
      '会議録は、国立国会図書館「国会会議録検索システム」（kokkai.ndl.go.jp）のデータです。発言の著作権は各発言者に帰属します。',
    independence: '独立性',
    independenceStatement:
      'このアプリは、政府、国会、国立国会図書館、いかなる政党・団体からも独立しています。無料で、アカウントは不要です。人物や政党の採点、順位付けはしません。',
  },
);
