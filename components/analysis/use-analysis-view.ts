import { useCallback, useState } from 'react';

import { haptics } from '@/lib/platform/haptics';
import type { Highlight } from '@/lib/scene/scene-input';

export const TABS = ['summary', 'padas', 'directions', 'notes'] as const;
export type Tab = (typeof TABS)[number];

/** Null clears the highlight. The same thing picked again is a new object, so that its list goes back to it. */
export type OnPick = (highlight: Highlight | null) => void;

const TAB_OF: Record<Highlight['kind'], Tab> = {
  pada: 'padas',
  direction: 'directions',
  detail: 'summary',
  brahmasthan: 'summary',
};

type AnalysisView = {
  tab: Tab;
  openTab(tab: Tab): void;
  /** Only while its own tab is open. */
  highlight: Highlight | null;
  pick: OnPick;
  planHidden: boolean;
  setPlanHidden(hidden: boolean): void;
};

/** What Analysis is showing. None of it is saved with the project. */
export function useAnalysisView(): AnalysisView {
  const [tab, openTab] = useState<Tab>('summary');
  const [picked, setPicked] = useState<Highlight | null>(null);
  const [planHidden, setPlanHidden] = useState(false);

  const pick = useCallback<OnPick>((highlight) => {
    haptics.tick();
    setPicked(highlight);
    if (!highlight) return;
    openTab(TAB_OF[highlight.kind]);
    setPlanHidden(false);
  }, []);

  return {
    tab,
    openTab,
    highlight: picked && TAB_OF[picked.kind] === tab ? picked : null,
    pick,
    planHidden,
    setPlanHidden,
  };
}
