import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { Services } from '@/lib/services';
import { createFakeTranslator, type FakeTranslatorBehavior } from '@/test/fakes/translator';

import { ServicesContext } from './use-services';
import { useTranslationTask } from './use-translation-task';

const INPUT = { text: 'Oo.', direction: 'tl-ja', isOnlineAllowed: true } as const;

function renderTask(behavior: FakeTranslatorBehavior) {
  const translator = createFakeTranslator(behavior);
  const services: Partial<Services> = { translator };
  const queryClient = new QueryClient();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext.Provider value={services as Services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext.Provider>
  );
  return { translator, task: renderHook(useTranslationTask, { wrapper }).result };
}

function runAction(action: () => void, durationMs = 20_000) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['slow', 'timeout'],
  ['unreachable', 'unreachable'],
  ['refusing', 'refused'],
] as const)('a server that is %s fails with %s', async (behavior, code) => {
  const { task } = renderTask(behavior);
  await runAction(() => task.current.startTranslation(INPUT));
  expect(task.current.state).toMatchObject({ status: 'failed', error: { code } });
});

test('a slow request never replaces a newer result', async () => {
  const { task, translator } = renderTask('slow');
  await runAction(() => task.current.startTranslation(INPUT), 10);
  translator.behavior = 'working';
  await runAction(() => task.current.startTranslation({ ...INPUT, text: 'Hindi.' }));
  expect(task.current.state).toMatchObject({ result: { text: '[ja] Hindi.' } });
});

test('a text that needs consent is sent only after it is given', async () => {
  const { task, translator } = renderTask('working');
  await runAction(() => task.current.startTranslation({ ...INPUT, isOnlineAllowed: false }));
  expect([task.current.state.status, translator.requests]).toEqual(['awaitingConsent', []]);
  await runAction(() => task.current.translateOnline());
  expect([task.current.state.status, translator.requests]).toEqual(['done', ['Oo.']]);
});
