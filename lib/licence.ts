/** A third-party notice that ships with the app. scripts/data/licences.ts collects them. */
export interface Licence {
  group: 'data' | 'software';
  name: string;
  /** An SPDX identifier. */
  identifier: string;
  text: string;
}
