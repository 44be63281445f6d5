export const DOUBLE_TAP_MS = 400;
const FINGER_RADIUS = 22;

let last = null;

function isSecondTap(touch, repeatsAs) {
  // A key or a screen reader presses with no position.
  if (!touch?.pageX) {
    return false;
  }
  // The touch's own time, so a busy thread cannot stretch the gap. The web spells it otherwise.
  const time = touch.timestamp ?? touch.timeStamp;
  const { pageX, pageY } = touch;
  if (
    last &&
    time - last.time < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < FINGER_RADIUS &&
    !(repeatsAs && repeatsAs === last.repeatsAs)
  ) {
    return true;
  }
  last = { time, pageX, pageY, repeatsAs };
  return false;
}

/**
 * An `onPress` that ignores the second half of a double tap, whichever control
 * took the first: by then another may be under the finger. A control that is
 * meant to be tapped in a run gives its name as `repeatsAs`.
 */
export default function singleTap(act, repeatsAs) {
  return act
    ? event => isSecondTap(event?.nativeEvent, repeatsAs) || act()
    : undefined;
}
