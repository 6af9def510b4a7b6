import { createContext, useCallback, useImperativeHandle, useRef } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';

/** `reveal(view)` scrolls a view into sight, so that a refused form never looks like a dead button. */
export const RevealContext = createContext(null);

const frameOf = view =>
  new Promise(resolve =>
    view.measureInWindow((_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );

const ScrollingBody = ({ ref, onRefresh, children, ...props }) => {
  const pull = usePullToRefresh(onRefresh);
  const scroll = useRef(null);
  const offset = useRef(0);
  const isRevealing = useRef(false);
  useImperativeHandle(ref, () => scroll.current);

  const reveal = useCallback(async view => {
    // Of several that ask together, the first is the topmost.
    if (isRevealing.current) return;
    isRevealing.current = true;
    requestAnimationFrame(() => (isRevealing.current = false));

    const [wanted, visible] = await Promise.all([
      frameOf(view),
      frameOf(scroll.current),
    ]);
    if (wanted.top < visible.top || wanted.bottom > visible.bottom) {
      const distance =
        wanted.top < visible.top
          ? wanted.top - visible.top - spacing.lg
          : wanted.bottom - visible.bottom + spacing.lg;
      scroll.current?.scrollTo({ y: offset.current + distance });
    }
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      {...props}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
};

export default ScrollingBody;
