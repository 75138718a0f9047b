/**
 * A browser clicks whatever is under the finger when it lifts, such as a menu that the
 * long press opened. Android delivers a touch only to the view on which it began.
 */
export function preventRetargetedClick(event: TouchEvent): void {
  const { clientX, clientY } = event.changedTouches[0];
  const startElement = event.target as Element;
  const endElement = document.elementFromPoint(clientX, clientY);
  const isSameView =
    startElement.contains(endElement) || endElement?.contains(startElement);
  if (!isSameView && event.cancelable) {
    event.preventDefault();
  }
}
