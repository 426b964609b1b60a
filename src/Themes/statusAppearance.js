/** Drives status chips, buttons and map pins. The word is the `status.<status>` translation. */
export const STATUS_APPEARANCE = {
  planned: { tone: 'neutral', icon: 'clock-outline' },
  arrived: { tone: 'arrived', icon: 'map-marker-check' },
  in_progress: { tone: 'accent', icon: 'play' },
  completed: { tone: 'success', icon: 'check' },
  partial: { tone: 'warning', icon: 'circle-half-full' },
  failed: { tone: 'danger', icon: 'close' },
};
