import { followKeyword, followSpeaker, savedFollows, setOtherWordings } from '@/store/follows';

const follows = () => savedFollows.store.getState();
const person = (name) => ({ name, nameReading: null, lastGroup: null, lastPosition: null, houses: [] });

beforeEach(async () => {
  await savedFollows.load();
  await savedFollows.update((all) => ({ ...all, speakers: [], keywords: [] }));
});

it.each([
  ['consumption tax', 'Consumption Tax '],
  ['ＡＩ', 'ai'],
  ['インボイス', '\u3000ｲﾝﾎﾞｲｽ'],
  ['生成 AI', '生成\u3000 ＡＩ'],
])('takes %s and %s for one keyword', async (first, second) => {
  expect(await Promise.all([followKeyword(first), followKeyword(second)])).toEqual([null, 'duplicate']);
  expect(follows().keywords).toHaveLength(1);
});

it('counts 𠮷 as one of 30 characters', async () => {
  expect(await followKeyword('𠮷'.repeat(30))).toBeNull();
  expect(await followKeyword('𠮷'.repeat(31))).toBe('too-long');
  expect(await followKeyword(' \u3000')).toBe('empty');
});

it('refuses the 51st keyword and the 201st speaker', async () => {
  const keywords = await Promise.all(Array.from({ length: 51 }, (_, i) => followKeyword(`語${i}`)));
  const speakers = await Promise.all(Array.from({ length: 201 }, (_, i) => followSpeaker(person(`人${i}`))));
  expect([keywords.indexOf('limit'), speakers.indexOf('limit')]).toEqual([50, 200]);
});

it('keeps each other wording once', async () => {
  await followKeyword('生成AI');
  await setOtherWordings(follows().keywords[0].id, ['生成ａｉ', ' 人工知能', '人工知能', '']);
  expect(follows().keywords[0].otherWordings).toEqual(['人工知能']);
});
