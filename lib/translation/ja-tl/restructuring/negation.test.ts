import { openJapaneseTranslator } from '@/test/fixtures/japanese-translator';

const translateSentence = openJapaneseTranslator();

describe('the scope of a negation', () => {
  it.each([
    ['a negative order covers the verb before it', '押して入らないで。', /^Huwag .*tulak at pumasok/],
    [
      'a prohibition covers each listed verb',
      '泳いだり走ったりしてはいけない。',
      /^Bawal lumangoy o tumakbo/,
    ],
    [
      'a negation before たり stays with its verb',
      '吐いたり、眠れなかったりする場合は来て。',
      /^Kung su\S+ .*o hindi /,
    ],
    [
      'ずにはいられない negates the restraint',
      '私は笑わずにはいられなかった。',
      /^Hindi ko napigilang tumawa/,
    ],
    ['以外 excepts every item of a list', '水かお茶以外を入れないで。', /maliban sa tubig o tsaa/],
    ['each of two adjectives keeps its own negation', '広くもなく狭くもない。', /^Hindi .* at hindi /],
    ['a refused permission concerns the speaker', '帰らせてもらえなかった。', /^Hindi ako pinayagang umuwi/],
    ['めったに holds the negation', '彼はめったに泣かない。', /^Bihira siyang umiiyak/],
    ['しか beside a subject is an exception', '母しか頼める人がいない。', /^Walang .* maliban sa nanay/],
    ['も marks an amount that is not reached', '10分もかからない。', /^Hindi .* kahit sampung minuto/],
    ['a double negation keeps both negations', '高くないこともない。', /^Hindi naman sa hindi /],
    ['ないわけにはいかない is an obligation', '働かないわけにはいかない。', /^Kailangan kong magtrabaho/],
    ['a quoted prohibition stays negative', '走るなと言われた。', /huwag tumakbo/],
    ['のではない suspects in a question', '彼は忙しいのではないかしら。', /^Baka abala/],
    ['an explanatory question is no invitation', '明日は泳がないんですか。', /^Hindi /],
    [
      'a verb that is both affirmed and negated is an alternative',
      '来ても来なくても、会議はあります。',
      /^Kahit .* o hindi, /,
    ],
  ])('%s', async (_, source, expected) => {
    expect((await translateSentence(source)).text).toMatch(expected);
  });
});
