/** Chromium ends a long touch with a click, which would land on the menu that the long press has just opened. */
export function suppressRetargetedClick(event: TouchEvent): void {
  const { clientX, clientY } = event.changedTouches[0];
  const touchedButton = (event.target as Element).closest('[role=button]');
  const isCovered = touchedButton !== null && !touchedButton.contains(document.elementFromPoint(clientX, clientY));
  if (isCovered && event.cancelable) event.preventDefault();
}
