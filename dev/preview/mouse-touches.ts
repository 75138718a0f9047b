function dispatchTouch(
  target: Element,
  type: string,
  { pageX, pageY, clientX, clientY }: PointerEvent,
): void {
  const changedTouches = [
    { identifier: 0, target, pageX, pageY, clientX, clientY },
  ];
  const touches = type === 'touchend' ? [] : changedTouches;
  target.dispatchEvent(
    Object.assign(new Event(type, { bubbles: true }), {
      touches,
      changedTouches,
    }),
  );
}

/** The keys handle touches only, so a mouse on them is replayed as one finger. */
export function replayMouseAsTouch(event: PointerEvent): void {
  const grid = (event.target as Element).closest('[data-testid="key-grid"]');
  if (grid === null || event.pointerType !== 'mouse') {
    return;
  }
  const abortController = new AbortController();
  const { signal } = abortController;
  dispatchTouch(grid, 'touchstart', event);
  window.addEventListener(
    'pointermove',
    move => dispatchTouch(grid, 'touchmove', move),
    { signal },
  );
  window.addEventListener(
    'pointerup',
    release => {
      dispatchTouch(grid, 'touchend', release);
      abortController.abort();
    },
    { signal },
  );
}
