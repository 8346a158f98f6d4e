import { createStore } from 'zustand';

/** Something that a phone would do and a browser cannot show, such as speaking or opening the share sheet. */
export interface PreviewEvent {
  type: string;
  detail: unknown;
}

export const eventStore = createStore<{ events: PreviewEvent[] }>(() => ({ events: [] }));

export function recordEvent(type: string, detail: unknown = null): void {
  eventStore.setState(({ events }) => ({ events: [...events, { type, detail }] }));
}
