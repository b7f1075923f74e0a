import dayjs from 'dayjs';
import uniq from 'lodash/uniq.js';
import { addDays } from '../records/calendar.ts';
import { chairTitle } from '../records/label.ts';
import { FRONT_MATTER_SPEAKER, speechIdOf, type Meeting, type Remark } from '../records/remark.ts';
import { frontMatterText, ruleLine } from './front-matter.ts';
import { personCalled, type Person } from './people.ts';

export interface Script extends Omit<Meeting, 'issueId' | 'date'> {
  /** A date, or a number of days before today. */
  held: string | number;
  opening: string;
  chair: { family: string; title: string };
  agenda: string[];
  /** Members who belonged to another group on this day, by family name. */
  formerGroups?: Record<string, string>;
  /**
   * `家名｜` starts a remark, and `家名（続）｜` resumes one. Each further line is a paragraph, except that
   * `---` is a rule line and `>` marks an indented line: a stage direction, a time or a list.
   */
  lines: string;
}

const TURN = /^(.+?)(（続）)?｜/;
const INDENT = '\u3000';

function sittingDay({ held }: Script, today: string): string {
  if (typeof held === 'string') return held;
  const day = addDays(today, -held);
  const daysPastFriday = (dayjs(day).day() + 2) % 7;
  return daysPastFriday <= 2 ? addDays(day, -daysPastFriday) : day;
}

function labelOf({ family, given, title: ownTitle }: Person, script: Script): string {
  const title = family === script.chair.family ? script.chair.title : ownTitle;
  if (script.house === '衆議院' && script.meetingName !== '本会議') return family + (title ?? '委員');
  return title ? `${title}（${family}${given}君）` : `${family}${given}君`;
}

function typeset(line: string, script: Script): string {
  if (line === '---') return ruleLine(script);
  return line.startsWith('>') ? INDENT.repeat(4) + line.slice(1) : INDENT + line;
}

export function remarksOfScript(script: Script, issueId: string, today: string): Remark[] {
  const { session, house, meetingName, issue } = script;
  const meeting = { issueId, session, house, meetingName, issue, date: sittingDay(script, today) };
  const record = (speechOrder: number, speaker: string, text: string): Remark => ({
    ...meeting,
    speechId: speechIdOf(issueId, speechOrder),
    speechOrder,
    speaker,
    speakerReading: null,
    group: null,
    position: null,
    role: null,
    text,
  });

  const turns = script.lines
    .trim()
    .split(/\n+(?=.+｜)/)
    .map((turn) => {
      const [start = '', family = '', resumed = ''] = TURN.exec(turn) ?? [];
      const [first, ...rest] = turn.slice(start.length).split('\n');
      const person = personCalled(family);
      const opening = `○${labelOf(person, script)}${resumed}${INDENT}${first}`;
      return { person, text: [opening, ...rest.map((line) => typeset(line, script))].join('\r\n') };
    });

  const remarks = turns.map(({ person, text }, index) => {
    const remark = {
      ...record(index + 1, person.family + person.given, text),
      speakerReading: person.reading,
      group: script.formerGroups?.[person.family] ?? person.group,
      position: person.position,
      role: person.title === '参考人' ? person.title : null,
    };
    return { ...remark, role: remark.role ?? chairTitle(remark) };
  });
  const present = uniq(turns.map(({ person }) => person));
  return [record(0, FRONT_MATTER_SPEAKER, frontMatterText(script, meeting.date, present)), ...remarks];
}
