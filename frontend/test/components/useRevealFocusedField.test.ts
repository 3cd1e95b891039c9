import { renderHook } from '@testing-library/react-native';

import { useRevealFocusedField } from '../../src/components/modals/useRevealFocusedField';

/** Focuses a field of 56 dp at 400 dp, and shrinks the scroll view to 200 dp. */
function shrinkScrollView(isKeyboardVisible: boolean) {
  const scrollTo = jest.fn();
  const { result } = renderHook(() => useRevealFocusedField(isKeyboardVisible));
  const { scrollViewProps, contentProps } = result.current;
  Object.assign(scrollViewProps.ref, { current: { scrollTo } });
  Object.assign(contentProps.ref, { current: {} });
  const measureLayout = jest.fn((_ancestor, onSuccess) => onSuccess(0, 400, 300, 56));

  contentProps.onFocus?.({ target: { measureLayout } } as never);
  scrollViewProps.onLayout({ nativeEvent: { layout: { height: 200 } } } as never);
  return scrollTo;
}

it('scrolls the focused field and its message above the keyboard', () => {
  expect(shrinkScrollView(true)).toHaveBeenCalledWith({ y: 296 });
});

it('does not scroll without a keyboard', () => {
  expect(shrinkScrollView(false)).not.toHaveBeenCalled();
});
