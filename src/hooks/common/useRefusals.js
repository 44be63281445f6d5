import { least } from 'd3-array';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { GUTTER } from '@/config/theme';

// Enough to show the field that a refusal stands under.
const ROOM_ABOVE = 80;

/** The refusals of the nearest scrolling column. Null outside one. */
export const RefusalsContext = createContext(null);

function createRefusals(column) {
  const shown = new Set();
  const wanted = new Set();
  const view = { offset: 0, height: 0 };
  let frame;

  const measure = text =>
    new Promise(resolve =>
      text.measureLayout(
        column.current.getInnerViewRef(),
        (_x, top, _width, height) => resolve({ top, bottom: top + height }),
      ),
    );

  async function scrollToFirst() {
    const texts = [...wanted].flatMap(text => text.current ?? []);
    wanted.clear();
    const first = least(await Promise.all(texts.map(measure)), box => box.top);
    if (first) {
      const showsField = Math.min(view.offset, first.top - ROOM_ABOVE);
      const showsEnd = first.bottom + GUTTER - view.height;
      const y = Math.min(first.top, Math.max(0, showsField, showsEnd));
      column.current?.scrollTo({ y });
    }
  }

  // By the next frame, all that one submit refused has been laid out.
  function reveal(texts) {
    texts.forEach(text => wanted.add(text));
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(scrollToFirst);
  }

  return {
    add(text) {
      shown.add(text);
      reveal([text]);
      return () => shown.delete(text);
    },
    revealFirst: () => reveal(shown),
    stop: () => cancelAnimationFrame(frame),
    onLayout({ nativeEvent }) {
      view.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      view.offset = nativeEvent.contentOffset.y;
    },
  };
}

/** For the ScrollView in `column`, which then scrolls just far enough to show a refusal. */
export function useRefusals(column) {
  const [refusals] = useState(() => createRefusals(column));
  useEffect(() => refusals.stop, [refusals]);
  return refusals;
}

/** A ref for the text of `message`, which is brought into view when it appears or changes. */
export function useRevealed(message) {
  const refusals = useContext(RefusalsContext);
  const text = useRef(null);
  useEffect(
    () => (message ? refusals?.add(text) : undefined),
    [refusals, message],
  );
  return text;
}

/** A second submit can be refused in the same words, which are by then out of view. */
export function useRevealOnSubmit(submitCount) {
  const refusals = useContext(RefusalsContext);
  const lastCount = useRef(submitCount);
  useEffect(() => {
    if (submitCount > lastCount.current) {
      refusals?.revealFirst();
    }
    lastCount.current = submitCount;
  }, [refusals, submitCount]);
}
