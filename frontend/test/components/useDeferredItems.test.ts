import { renderHook } from '@testing-library/react-native';

import { useDeferredItems } from '../../src/hooks/useDeferredItems';

it('returns the initial items first, and then all of them', () => {
  const onRender = jest.fn();
  renderHook(() => onRender(useDeferredItems(['a', 'b', 'c'], 2)));
  expect(onRender.mock.calls).toEqual([[['a', 'b']], [['a', 'b', 'c']]]);
});
