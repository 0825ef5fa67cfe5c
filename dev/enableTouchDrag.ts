const LONG_PRESS_DURATION_MS = 500;

/** Stops the browser from scrolling after a long press, which would cancel a card's drag. */
export function enableTouchDrag(): void {
  let touchStartTime = 0;
  document.addEventListener('touchstart', event => {
    touchStartTime = event.timeStamp;
  });
  document.addEventListener(
    'touchmove',
    event => {
      if (
        event.cancelable &&
        event.timeStamp - touchStartTime > LONG_PRESS_DURATION_MS
      ) {
        event.preventDefault();
      }
    },
    {passive: false},
  );
}
