import { defineStrings } from '@/i18n/define-strings';

export default defineStrings(
  {
    channel: 'New remarks',
    toggle: 'Notifications for {{name}}',
    open: 'Open',
    noServer: 'Notifications are off because this copy of the app has no server set up.',
    denied: 'Notifications are blocked for this app. Allow them in system settings.',
    deniedInBrowser: 'Notifications are blocked for this site. Allow them in your browser’s site settings.',
    openSettings: 'Open settings',
    switchedOff: 'All notifications are switched off. Your choice for each follow is kept.',
    switchOn: 'Switch on',
    notAsked: 'Notifications need your permission on this device.',
    allow: 'Allow',
    unsent: 'The server has not had your latest notification choices yet. They are saved and will be sent.',
  },
  {
    channel: '新着の発言',
    toggle: '{{name}}の通知',
    open: '開く',
    noServer: 'このアプリにはサーバーが設定されていないため、通知は使えません。',
    denied: 'このアプリの通知は許可されていません。端末の設定で許可してください。',
    deniedInBrowser: 'このサイトの通知は許可されていません。ブラウザのサイト設定で許可してください。',
    openSettings: '設定を開く',
    switchedOff: '通知はすべてオフです。フォローごとの設定は残っています。',
    switchOn: 'オンにする',
    notAsked: '通知を受け取るには、この端末での許可が必要です。',
    allow: '許可する',
    unsent: '通知の設定がまだサーバーに届いていません。端末には保存済みで、あとで送信します。',
  },
);
