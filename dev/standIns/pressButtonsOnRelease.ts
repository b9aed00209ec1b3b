/**
 * Makes a touch press a button as on a phone: when the finger lifts over it. A browser would first
 * emulate a mouse and move the focus, which re-renders two buttons, and only then click.
 */
export function pressButtonsOnRelease(): void {
  addEventListener(
    'touchend',
    (event) => {
      const button = (event.target as Element).closest<HTMLElement>('[role="button"]');
      const touch = event.changedTouches[0];
      // The end of a touch that scrolled is not cancelable.
      if (!button || !touch || !event.cancelable) return;
      event.preventDefault();
      const { left, right, top, bottom } = button.getBoundingClientRect();
      const { clientX, clientY } = touch;
      if (clientX >= left && clientX <= right && clientY >= top && clientY <= bottom)
        button.click();
    },
    { capture: true },
  );
}
