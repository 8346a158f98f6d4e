import { eventStore, type PreviewEvent } from './events';
import { getScenario, SCENARIO_OPTIONS, scenarioStore, type Scenario, type ScenarioName } from './scenario';

declare global {
  interface Window {
    /** The scenario controls, for end-to-end tests. */
    previewControls: { setScenario(changes: Partial<Scenario>): void; getEvents(): PreviewEvent[] };
  }
}

const VISIBLE_EVENT_COUNT = 8;

function createSelect(name: ScenarioName): HTMLElement {
  const select = document.createElement('select');
  select.append(...SCENARIO_OPTIONS[name].map((value) => new Option(value)));
  select.value = getScenario()[name];
  select.onchange = () => scenarioStore.setState({ [name]: select.value });
  scenarioStore.subscribe(() => (select.value = getScenario()[name]));
  const label = document.createElement('label');
  label.append(name, select);
  return label;
}

function createEventLog(): HTMLElement {
  const log = document.createElement('pre');
  eventStore.subscribe(({ events }) => {
    const lines = events
      .slice(-VISIBLE_EVENT_COUNT)
      .map(({ type, detail }) => `${type} ${JSON.stringify(detail)}`.slice(0, 160));
    log.textContent = lines.join('\n');
  });
  return log;
}

/** Adds the scenario panel beside the phone frame, and exposes the same controls to tests. */
export function mountControls(): void {
  const panel = document.createElement('aside');
  panel.id = 'scenario-controls';
  panel.append(
    'Scenario',
    ...(Object.keys(SCENARIO_OPTIONS) as ScenarioName[]).map(createSelect),
    createEventLog(),
  );
  // <body> is the phone frame, so that it also clips the modals, which render as its children.
  document.documentElement.append(panel);
  window.previewControls = {
    setScenario: (changes) => scenarioStore.setState(changes),
    getEvents: () => eventStore.getState().events,
  };
}
