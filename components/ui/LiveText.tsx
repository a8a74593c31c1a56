import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

/** A screen reader says it when it appears or changes. Only a browser heeds `aria-live` on text. */
export function LiveText(text: ComponentProps<typeof Text>): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text.children);
  }, [text.children]);
  return <Text aria-live="polite" {...text} />;
}
