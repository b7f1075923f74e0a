// An invented meeting in the library's label forms. Each function gives a line for `meetingOf`.
import { buildMeeting } from '../support/builders.ts';

const line = (speaker, title, fields) => (body) => [
  speaker,
  body,
  { text: `○${speaker.slice(0, 2)}${title}\u3000${body}`, ...fields },
];

export const chair = line('霧島武', '委員長', { role: '委員長', group: '青空会' });
export const member = line('朝霧花子', '委員', { group: '若葉の会' });
export const secondMember = line('夕凪太郎', '委員', { group: '青空会' });
export const thirdMember = line('雪代三郎', '委員', { group: '山彦党' });
export const minister = line('鷹羽一郎', '国務大臣', { position: '財務大臣', group: '青空会' });
export const official = line('水無月恵', '政府参考人', { position: '財務省主税局長' });
export const witness = line('月見里悟', '参考人', { position: '北浜大学教授', role: '参考人' });
export const sponsor = line('星川光', '議員', { group: '山彦党' });

export const meetingOf = (lines, header = {}) => buildMeeting({ date: '2025-02-21', ...header }, lines);
export const remarkOf = (only) => meetingOf([only])[1];
export const recordZero = (text) => ({ ...meetingOf([])[0], text });
export const withoutSpace = (text) => text.replace(/\s/g, '');
