import { renderHook } from '@testing-library/react-native';

import { useChangeCount } from './use-change-count';

it('keeps its count while the value keeps its identity', () => {
  const value = ['bahay'];
  const { result, rerender } = renderHook(useChangeCount, { initialProps: value });
  rerender(value);
  expect(result.current).toBe(0);
});

it('counts each new value', () => {
  const { result, rerender } = renderHook(useChangeCount, { initialProps: ['bahay'] });
  rerender(['bahay', 'kapehan']);
  rerender([]);
  expect(result.current).toBe(2);
});
