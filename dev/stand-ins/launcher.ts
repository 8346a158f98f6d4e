import { SHORTCUT_IDS } from '@/lib/links';
import type { Shortcuts } from '@/lib/services/shortcuts';

import { recordEvent } from '../events';
import { getScenario, scenarioStore, type Scenario } from '../scenario';

/** Calls `listener` once when `openFrom` is, or becomes, one of `sources`: a cold or a warm start. */
export function subscribeToLaunches<Source extends Scenario['openFrom']>(
  sources: readonly Source[],
  listener: (source: Source) => void,
): () => void {
  function deliverLaunch(): void {
    const source = sources.find((candidate) => candidate === getScenario().openFrom);
    if (!source) return;
    scenarioStore.setState({ openFrom: 'app-icon' });
    listener(source);
  }
  deliverLaunch();
  return scenarioStore.subscribe(deliverLaunch);
}

export const shortcuts: Shortcuts = {
  setShortcuts: async (items) =>
    recordEvent(
      'shortcuts',
      items.map(({ title }) => title),
    ),
  subscribeToSelections: (listener) => subscribeToLaunches(SHORTCUT_IDS, listener),
};
