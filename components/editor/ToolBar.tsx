import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ToolName } from '@/lib/editor/work';
import { themedStyles } from '@/lib/hooks/use-palette';
import { useEditorState, useWorkspace } from '@/lib/hooks/use-workspace';
import { FLOATING_SHADOW, RADIUS } from '@/lib/theme/measures';

const BUTTONS = [
  { name: 'boundary', tools: ['boundary'], icon: 'vector-polygon', activeIcon: 'vector-polygon' },
  { name: 'detect', tools: ['detect'], icon: 'auto-fix', activeIcon: 'auto-fix' },
  { name: 'door', tools: ['door'], icon: 'door-open', activeIcon: 'door' },
  { name: 'exclusion', tools: ['exclusion'], icon: 'texture-box', activeIcon: 'texture-box' },
  { name: 'detail', tools: ['pin', 'room'], icon: 'map-marker-outline', activeIcon: 'map-marker' },
] as const satisfies { name: string; tools: ToolName[]; icon: IconName; activeIcon: IconName }[];

export function ToolBar({ onDetect }: { onDetect: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { editor } = useWorkspace();
  const tool = useEditorState((state) => state.tool);
  return (
    <View role="radiogroup" aria-label={t('editor.tools.title')} style={styles.bar}>
      {BUTTONS.map(({ name, tools, icon, activeIcon }) => {
        const active = tools.some((each) => each === tool);
        const label = t(`editor.tools.${name}`);
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={active}
            label={label}
            onPress={() => (name === 'detect' ? onDetect() : editor.chooseTool(active ? tool : tools[0]))}
            style={[styles.tool, active && styles.active]}
          >
            <Icon name={active ? activeIcon : icon} size={active ? 20 : 22} ink={active ? 'onSolid' : 'mutedText'} />
            {active && (
              <Text variant="chip" ink="onSolid" numberOfLines={1} maxFontSizeMultiplier={1}>
                {label}
              </Text>
            )}
          </Touchable>
        );
      })}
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
