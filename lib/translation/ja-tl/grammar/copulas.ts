import { createRuleTable } from './rule-table';

/** The function words that make the noun before them a predicate. `ENDINGS` says what each one means. */
export const COPULAS = createRuleTable<true>([
  ['だ|な|だろ|だい|らしい|みたい|かも|すぎる|そう|とのこと', true],
  [
    'で ある|で は ある|で も ある|で ない|で は ない|で も ない|で ござる|で は ござる|で いらっしゃる',
    true,
  ],
  ['の よう だ|の よう に 見える|の はず|の 予定 だ|の まま だ|の ふり を する', true],
  ['と なる 。|と なる の で|と なる ので|と なる て いる|と なる て おる', true],
  ['に すぎる ない|に すぎない', true],
  [
    'と は 限る ない|と は 言える ない|と は 言い切れる ない|と は 言う 切れる ない|という わけ|と いう わけ',
    true,
  ],
  ['で も いい|で いい|で よろしい|で も よろしい|で も かまう ない|で も 大丈夫|で も 結構', true],
  ['よ 。|ね 。|ね ?|よ ね|かい|かな|かしら', true],
  ['か 。|か ?|か どう|か を|か は|か が', true],
]);
