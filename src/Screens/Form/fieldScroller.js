import { createRef } from 'react';
import { SCREEN_MARGIN } from '../../Themes/metrics';

/** Scrolls a form to its fields. `scrollViewProps` go to its ScrollView, `contentRef` to the only child. */
export function createFieldScroller({ isAnimated }) {
  const scrollRef = createRef();
  const contentRef = createRef();
  const viewsByName = new Map();
  let scrollOffset = 0;
  let viewportHeight = 0;
  let focusedName = null;
  let pendingTargetName = null;

  function measureField(name, onMeasure) {
    viewsByName
      .get(name)
      ?.measureLayout(contentRef.current, (_x, y, _width, height) =>
        onMeasure({
          top: y - SCREEN_MARGIN,
          bottom: y + height + SCREEN_MARGIN,
        }),
      );
  }

  function scrollToOffset(y) {
    scrollRef.current?.scrollTo({ y, animated: isAnimated });
  }

  // The keyboard shrinks the viewport, and a long answer makes its field taller.
  function revealFocusedField() {
    measureField(focusedName, ({ bottom }) => {
      if (bottom > scrollOffset + viewportHeight) {
        scrollToOffset(bottom - viewportHeight);
      }
    });
  }

  /** When the field is not mounted yet, the scroll happens once it is. */
  function scrollToField(name) {
    focusedName = null;
    pendingTargetName = viewsByName.has(name) ? null : name;
    measureField(name, ({ top }) => scrollToOffset(top));
  }

  return {
    contentRef,
    scrollViewProps: {
      ref: scrollRef,
      scrollEventThrottle: 32,
      onScroll({ nativeEvent }) {
        scrollOffset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        viewportHeight = nativeEvent.layout.height;
        revealFocusedField();
      },
      onContentSizeChange() {
        if (pendingTargetName) {
          scrollToField(pendingTargetName);
        } else {
          revealFocusedField();
        }
      },
    },
    registerField(name, view) {
      viewsByName.set(name, view);
    },
    reportFocus(name) {
      focusedName = name;
      revealFocusedField();
    },
    reportBlur(name) {
      if (focusedName === name) {
        focusedName = null;
      }
    },
    scrollToField,
  };
}
