// Everyone here is invented, and so are the groups and organisations.

export interface Person {
  family: string;
  given: string;
  reading: string | null;
  group: string | null;
  position: string | null;
  /** What a label calls someone who does not speak as a plain member. */
  title: string | null;
}

const KEYAKI = 'けやきの会';
const SEIRYU = '清流クラブ';
export const SUBARU = 'すばる会';
const MINATO = 'みなとの会';

function member(name: string, reading: string, group: string, position: string | null = null): Person {
  const [family = '', given = ''] = name.split(' ');
  return { family, given, reading, group, position, title: null };
}

function minister(name: string, reading: string, position: string, title = '国務大臣'): Person {
  return { ...member(name, reading, KEYAKI, position), title };
}

function guest(name: string, title: '政府参考人' | '参考人', position: string): Person {
  return { ...member(name, '', '', position), reading: null, group: null, title };
}

const PEOPLE: Person[] = [
  minister('真壁 宗一郎', 'まかべそういちろう', '内閣総理大臣', '内閣総理大臣'),
  minister('小早瀬 律子', 'こばやせりつこ', '財務大臣'),
  minister('汐見 達彦', 'しおみたつひこ', '厚生労働大臣'),
  minister('鷺沢 文乃', 'さぎさわふみの', '法務大臣'),
  minister('遠見 航', 'とおみわたる', 'デジタル大臣'),

  member('久遠寺 巌', 'くおんじいわお', '無所属', '議長'),
  member('高遠 誠治', 'たかとおせいじ', KEYAKI),
  member('風祭 俊介', 'かざまつりしゅんすけ', KEYAKI),
  member('柚原 千景', 'ゆずはらちかげ', KEYAKI),
  member('朝霧 奈緒', 'あさぎりなお', SEIRYU),
  member('葛西野 篤', 'かさいのあつし', SEIRYU),
  member('原 千景', 'はらちかげ', SUBARU),
  member('鳴海 蒼太', 'なるみそうた', MINATO),

  member('氷室 和代', 'ひむろかずよ', KEYAKI),
  member('日向野 徹', 'ひがのとおる', KEYAKI),
  member('葉月 こずえ', 'はづきこずえ', SEIRYU),
  member('宇津見 丈', 'うつみじょう', SUBARU),
  member('楠葉 真帆', 'くずはまほ', MINATO),

  guest('早蕨 修', '政府参考人', '財務省主税局長'),
  guest('雪村 佳代', '政府参考人', '厚生労働省保険局長'),
  guest('槙尾 隆之', '政府参考人', '法務省民事局長'),
  guest('綾瀬川 理', '参考人', '東雲台大学経済学部教授'),
  guest('小鳥遊 恵', '参考人', '患者と家族のひだまり連絡会代表'),
  guest('津々見 剛', '参考人', '浜凪健康保険組合常務理事'),

  member('梶浦 源之助', 'かじうらげんのすけ', '暁星倶楽部', '議長'),
  member('笹舟 キヌ', 'ささふねきぬ', '瑞雲会'),
  member('鳥越屋 嘉平', 'とりごえやかへい', '暁星倶楽部'),
  member('綾部野 正房', 'あやべのまさふさ', '瑞雲会', '議長'),
];

export function personCalled(family: string): Person {
  const person = PEOPLE.find((candidate) => candidate.family === family);
  if (!person) throw new Error(`The sample has nobody called ${family}.`);
  return person;
}
