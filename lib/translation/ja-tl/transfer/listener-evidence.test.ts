import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

const SPEAKER_PRONOUN = /\ba?ko(ng)?\b/;
const LISTENER_PRONOUN = /\b(ka|mo|kayo|ninyo)\b/;

describe('a clause that may describe the listener', () => {
  it.each([
    ['a state with よ', '目が赤いよ。'],
    ['an oversight with よ', '名前を書き忘れていますよ。'],
    ['a warning with よ', '風邪をひくよ。'],
    ['an observation with ね', '税金をまだ払っていませんね。'],
    ['the reason for an instruction', '髪が濡れているから、乾かしなさい。'],
    ['the reason for a reassurance', '足は腫れていないので、安心してください。'],
    ['advice with ましょう', '指を切らないように気をつけましょう。'],
    ['a finding about an organ', '肺に影があります。'],
    ['a polite statement about the body', '耳の中に水がたまっています。'],
    ['polite news with よ', '合格しましたよ。'],
    ['a consequence with よ', '夜更かしすると、朝起きられないよ。'],
    ['a remark before a question', '顔色が悪いけど、どうしたの？'],
    ['a clause inside the condition of an instruction', '薬を飲んでも治らなければ、受診してください。'],
    ['the reason for a pickup', '熱があるので、迎えに来ていただけますか。'],
    ['a favour for a third person', 'おばあちゃんに電話してあげて。'],
    ['a reported wish', '大学に行きたいと言っています。'],
    ['a clause inside a question', '薬を飲んだら、よくなりましたか。'],
    ['the reason for news about others', '昨日休んだから、みんな心配していたよ。'],
    ['an act against a request', '触らないでと言ったのに、触ってしまった。'],
    ['what an examination found', '胃にポリープが見つかりました。'],
    ['a prognosis', '骨が折れているので、運動はできません。'],
    ['a cough that prompts a question', 'せきをしているけど、薬は飲んだの？'],
    ['a general consequence', 'タバコを吸うと、肺が悪くなります。'],
  ])('has no speaker pronoun in %s', async (_, source) => {
    expect((await translateSentence(source)).text).not.toMatch(SPEAKER_PRONOUN);
  });
});

describe('a clause with evidence for the speaker', () => {
  it.each([
    ['a sensation', '足が痛いので、ゆっくり歩いてください。'],
    ['a deliberate act with よ', '先に寝るよ。'],
    ['an announced act before an instruction', '説明するから、よく聞いてください。'],
    ['an explanation with んですよ', '手が震えているんですよ。'],
  ])('has the speaker pronoun in %s', async (_, source) => {
    expect((await translateSentence(source)).text).toMatch(SPEAKER_PRONOUN);
  });
});

describe('an action that need not be the listener’s', () => {
  it.each([
    [
      'what the listener waits for',
      '書類を確認するまで、お待ちください。',
      'hanggang sa kumpirmahin ang dokumento',
    ],
    ['the cue for a request', '番号を呼んだら、窓口に来てください。', 'Kapag tinawag ang numero'],
    [
      'an action on the listener’s name',
      'お名前を確認したら、入ってください。',
      'Kapag kinumpirma ang pangalan ninyo',
    ],
  ])('has no actor in %s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });

  it('has no listener pronoun in an offered errand', async () => {
    const { text } = await translateSentence('スーパーに寄るけど、何か買ってくる？');
    expect(text).not.toMatch(LISTENER_PRONOUN);
  });
});

describe('the に of a passive', () => {
  it.each([
    ['the goal of a grant', '手当は住民に支給されます。', 'sa residente'],
    ['the goal of a delivered thing', '資料は参加者に配られました。', 'sa kalahok'],
    ['the coercer beside another に phrase', '部長に書類にサインさせられました。', 'dahil sa manager'],
    ['the agent when the speaker receives', '先生に手紙を渡されました。', 'ng guro'],
  ])('marks %s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toContain(expected);
  });
});

describe('a topic that names an errand', () => {
  it('is not the action of its genitive', async () => {
    const { text } = await translateSentence('学校のお迎え、明日は私が行くよ。');
    expect(text).toContain('Ako ang pupunta sa pagsundo');
  });
});
