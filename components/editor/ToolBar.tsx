import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { toolSwitches } from '@/lib/editor/tool-switches';
import { themedStyles } from '@/lib/hooks/use-palette';
import { useToolContext } from '@/lib/hooks/use-tool';
import { useWorkspace } from '@/lib/hooks/use-workspace';
import { FLOATING_SHADOW, RADIUS } from '@/lib/theme/measures';

export function ToolBar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { editor } = useWorkspace();
  const { state, context } = useToolContext();
  const switches = toolSwitches(state, context).filter(({ place }) => place === 'toolbar');
  return (
    <View role="radiogroup" aria-label={t('editor.tools')} style={styles.bar}>
      {switches.map(({ name, icon, label, on, chooses }) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={on}
          label={label}
          onPress={() => editor.chooseTool(chooses)}
          style={[styles.tool, on && styles.active]}
        >
          <Icon name={icon} size={on ? 20 : 22} ink={on ? 'onSolid' : 'mutedText'} />
          {on && (
            <Text variant="chip" ink="onSolid" numberOfLines={1} maxFontSizeMultiplier={1}>
              {label}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    justifyContent: 'space-between',
    width: '96%',
    maxWidth: 358,
    marginBottom: 12,
    padding: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: FLOATING_SHADOW,
  },
  tool: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4, borderRadius: RADIUS.pill },
  active: { flexGrow: 1, maxWidth: 132, paddingHorizontal: 8, backgroundColor: palette.primary },
}));
