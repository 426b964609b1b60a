import { useState } from 'react';

/** Returns a view's `{ width, height }`, null until it is known, and its `onLayout` handler. */
export const useLayoutSize = () => {
  const [size, setSize] = useState(null);

  const handleLayout = ({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report an empty layout.
    const isVisible = width > 0 && height > 0;
    if (isVisible && (width !== size?.width || height !== size?.height)) {
      setSize({ width, height });
    }
  };

  return [size, handleLayout];
};
