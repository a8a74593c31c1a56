import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Readings } from '@/lib/readings/readings';
import type { Highlight } from '@/lib/scene/scene-input';
import { SPACE } from '@/lib/theme/measures';

import type { OnPick } from './use-analysis-view';

export type ListProps = { readings: Readings; highlight: Highlight | null; onPick: OnPick };

export type ListHandle = { bringToTop(part: View | null): void };

type Props = {
  highlight: Highlight | null;
  /** The highlighted row, which is brought into view at every pick. */
  rowRef: RefObject<View | null>;
  /** It goes to the top even if it shows already. */
  rowAtTop?: boolean;
  ref?: Ref<ListHandle>;
  children: ReactNode;
};

/** The scrolling body of a tab. A keyboard can reach it, so that it scrolls without a pointer. */
export function ReadingList({ highlight, rowRef, rowAtTop = false, ref, children }: Props): ReactElement {
  const list = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const seen = useRef({ top: 0, height: 0 });

  const bring = useCallback((part: View | null, toTop: boolean): void => {
    if (!content.current) return;
    part?.measureLayout(content.current, (_x, y, _width, height) => {
      const top = toTop ? y : Math.min(y, Math.max(seen.current.top, y + height + GAP - seen.current.height));
      list.current?.scrollTo({ y: top, animated: false });
    });
  }, []);
  const showRow = useCallback(() => bring(rowRef.current, rowAtTop), [bring, rowRef, rowAtTop]);

  useLayoutEffect(showRow, [showRow, highlight]);
  useImperativeHandle(ref, () => ({ bringToTop: (part) => bring(part, true) }), [bring]);

  return (
    <ScrollView
      ref={list}
      tabIndex={0}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (seen.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        seen.current.height = nativeEvent.layout.height;
        showRow();
      }}
      onContentSizeChange={showRow}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const GAP = 8;

const styles = StyleSheet.create({
  content: { gap: GAP, paddingHorizontal: SPACE.between, paddingBottom: SPACE.gutter },
});
