/** One interface string in every language. Only English varies with `count`. */
export interface Message {
  en: string | { one: string; other: string };
  tl: string;
  ja: string;
}

export type Messages = Record<string, Message>;
