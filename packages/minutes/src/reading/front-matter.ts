import type { Remark } from '../records/remark.ts';
import { blocksOf } from './blocks.ts';

export interface Attendee {
  /** Without padding or honorific. */
  name: string;
  /** 委員長, 理事 or a post; empty for an ordinary member. */
  title: string;
}

export interface AttendanceGroup {
  /** As printed: 出席委員, 政府参考人. Empty where the list has none. */
  heading: string;
  people: Attendee[];
}

export interface FrontMatter {
  /** The business taken up (本日の会議に付した案件), one item each. */
  agenda: string[];
  /** Empty for a plenary sitting, whose record lists nobody. */
  attendance: AttendanceGroup[];
}

const AGENDA_HEADING = /本日の[会會]議に付した[案事]件/;
const ATTENDANCE_HEADING = /出席者は左の(?:とおり|通り)。?|(?=出席(?:小?委員|分科員))/;
const ATTENDANCE_END = /[―─━—-]{3,}|本日の[会會]議に付した|委員の異動/;
const NAME_COLUMNS = 5;
const TITLE_RUN_INTO_NAME = /^(.*(?:委員長|会長|理事|委員|大臣|政務官|専門員|総長|議長|）))(.{2,})$/;

const squeeze = (text: string): string => text.replace(/\s+/g, '');

function agendaOf(record: Remark): string[] {
  const heading = AGENDA_HEADING.exec(record.text);
  if (!heading) return [];
  const text = record.text.slice(heading.index + heading[0].length);
  const end = blocksOf({ ...record, text }).find(({ kind }) => kind === 'rule' || kind === 'time')?.start;
  const list = text.slice(0, end).trim();
  // The Councillors mark each item and wrap it over lines; the Representatives give each a line.
  if (list.startsWith('○')) return list.split('○').map(squeeze).filter(Boolean);
  if (list.startsWith('一、'))
    return list
      .split(/(?:^|\s|(?<=[件）]))一、/)
      .map(squeeze)
      .filter(Boolean);
  const itemEnd = list.includes('\n')
    ? /\n/
    : /(?<=(?:に関する|の)件|(?:会計|機関)予算)(?![（、及並])|(?<=）)\s/;
  return list
    .split(itemEnd)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** Names are padded to five columns, and longer ones run into the margin before them. */
function attendeeOf(entry: string, wrappedTitle: string): Attendee {
  let nameStart = Math.max(0, entry.length - NAME_COLUMNS);
  while (/\S/.test(entry[nameStart - 1] ?? '')) nameStart--;
  return { name: squeeze(entry.slice(nameStart)), title: squeeze(wrappedTitle + entry.slice(0, nameStart)) };
}

function groupsOfLines(list: string, deepestHeading: number): AttendanceGroup[] {
  let group: AttendanceGroup = { heading: '', people: [] };
  const groups = [group];
  let wrappedTitle = '';
  for (const line of list.split(/\r?\n/)) {
    const entries = line.split(/(?:君|さん)(?=\s|$)/).slice(0, -1);
    for (const entry of entries) {
      group.people.push(attendeeOf(entry, wrappedTitle));
      wrappedTitle = '';
    }
    if (entries.length > 0 || /^[\s…]*$/.test(line)) continue;
    if (line.search(/\S/) > deepestHeading) wrappedTitle += line;
    else groups.push((group = { heading: squeeze(line), people: [] }));
  }
  return groups;
}

function peopleOfUnbrokenList(list: string): Attendee[] {
  const entries = squeeze(list)
    .replace(/^出席(?:小?委員|分科員)|\.{3,}/g, '')
    .split('君');
  return entries.slice(0, -1).map((entry) => {
    const [, title = '', name = entry] = TITLE_RUN_INTO_NAME.exec(entry) ?? [];
    return { name, title };
  });
}

function attendanceOf({ text }: Remark): AttendanceGroup[] {
  const heading = ATTENDANCE_HEADING.exec(text);
  if (!heading) return [];
  const [list = ''] = text.slice(heading.index + heading[0].length).split(ATTENDANCE_END, 1);
  const isCouncillorsLayout = heading[0] !== '';
  const groups = list.includes('\n')
    ? groupsOfLines(list, isCouncillorsLayout ? 4 : 2)
    : [{ heading: '', people: peopleOfUnbrokenList(list) }];
  return groups.filter(({ people }) => people.length > 0);
}

/** Reads record 0. */
export function parseFrontMatter(record: Remark): FrontMatter {
  return { agenda: agendaOf(record), attendance: attendanceOf(record) };
}
