import { renderAsync, screen } from '@testing-library/react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import {
  GestureDetector,
  NativeViewGestureHandler,
} from 'react-native-gesture-handler';

// The library's Jest set-up replaces its scroll view with one that has no gesture handler.
jest.unmock(
  'react-native-gesture-handler/lib/module/components/GestureComponents',
);

test("the sheet's pan gesture does not cancel the scrolling of its content", async () => {
  await renderAsync(
    <ActionSheet gestureEnabled ref={sheet => sheet?.show()}>
      <ScrollView />
    </ActionSheet>,
  );

  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  const { simultaneousHandlers } = screen.UNSAFE_getByType(
    NativeViewGestureHandler,
  ).props;
  expect(simultaneousHandlers[0].current).toBe(gesture);
});
