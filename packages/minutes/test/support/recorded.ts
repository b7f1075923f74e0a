// Real minutes are not part of the repository. RECORDED_MINUTES names the folder that holds
// `minutes/` and `tools/library-replay.mjs`.
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseLibraryAnswer } from '../../src/index.ts';

export const recordedPath = (...parts) => resolve(process.env.RECORDED_MINUTES ?? '../shared', ...parts);

export function readRecorded(folder) {
  const path = recordedPath('minutes', folder);
  return readdirSync(path).map((name) => ({
    name,
    body: JSON.parse(readFileSync(join(path, name), 'utf8')),
  }));
}

/** The remarks of meetings in the library's own shape, such as `replay.meetings`, one array per meeting. */
export const remarksOfMeetings = (meetings) =>
  meetings.map((meeting) => parseLibraryAnswer({ numberOfRecords: 1, meetingRecord: [meeting] }).remarks);

export const recordedMeetings = (folder = 'meetings') =>
  remarksOfMeetings(readRecorded(folder).flatMap(({ body }) => body.meetingRecord ?? [body]));

export async function startReplay(options) {
  const replay = await import(pathToFileURL(recordedPath('tools/library-replay.mjs')).href);
  return replay.startReplay(options);
}
