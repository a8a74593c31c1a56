import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/lib/theme/measures';

type Props = ComponentProps<typeof BackButton> & { title: string; under: ReactNode; children: ReactNode };

/** One low row, which leaves the height to the plan. `children` are its actions. */
export function ProjectHeader({ title, under, children, ...back }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton {...back} />
      <View style={styles.titles}>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.under}>{under}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: SPACE.between, paddingVertical: 8 },
  titles: { flex: 1, marginLeft: 2 },
  under: { flexDirection: 'row' },
});
