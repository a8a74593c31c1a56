import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE, WIDE_SCREEN } from '@/lib/theme/measures';

import { BackButton } from './BackButton';
import { Page } from './Page';
import { RiseIn } from './RiseIn';
import { Text } from './Text';

type Props = {
  title: string;
  caption?: string;
  /** Shows a back button, with these settings. */
  back?: true | ComponentProps<typeof BackButton>;
  actions?: ReactNode;
  /** False when the children scroll by themselves, as a list does; they then set their own gutter. */
  scroll?: boolean;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A page with a large title. */
export function Screen({ title, caption, back, actions, scroll = true, footer, children }: Props): ReactElement {
  return (
    <Page>
      <RiseIn style={styles.column}>
        <View style={styles.header}>
          {back && <BackButton {...(back === true ? {} : back)} />}
          <View style={styles.fill}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {caption ? (
              <Text ink="mutedText" numberOfLines={2}>
                {caption}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </RiseIn>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: WIDE_SCREEN, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACE.gutter,
    paddingBottom: SPACE.underTitle,
  },
  fill: { flex: 1 },
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter, gap: SPACE.between },
  footer: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.between, gap: 8 },
});
