import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { themedStyles } from '@/lib/hooks/use-palette';

/** A heading in capitals over one card, with a rule between its children. */
export function TopicGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <GroupHeading>{title}</GroupHeading>
      <Card flush>
        {Children.map(children, (child, index) => (
          <View style={index > 0 && styles.ruled}>{child}</View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { gap: 8 },
  ruled: { borderTopWidth: 1, borderColor: palette.border },
}));
