import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/lib/hooks/use-palette';
import { haptics } from '@/lib/platform/haptics';
import { MODAL_CLOSES_LATE } from '@/lib/platform/system-ui';
import { RADIUS, SPACE, WIDE_SCREEN } from '@/lib/theme/measures';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { RiseIn } from './RiseIn';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Choice = { label: string; icon?: IconName; chosen?: boolean; destructive?: boolean; onChoose: () => void };

type Props = { title: string; choices: Choice[]; onClose: () => void };

/** Render it to show it. `onClose`, then `onChoose`, run once it has gone, so a choice may open a dialog or a picker. */
export function ChoiceSheet({ title, choices, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [leavingFor, setLeavingFor] = useState<Choice>();
  // A keyboard that is already open may stay, and would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  const finish = (choice?: Choice): void => {
    onClose();
    choice?.onChoose();
  };
  const choose = (choice: Choice): void => {
    haptics.tick();
    if (MODAL_CLOSES_LATE) setLeavingFor(choice);
    else finish(choice);
  };

  return (
    <Overlay
      label={title}
      place="flex-end"
      visible={!leavingFor}
      onBackdrop={onClose}
      onRequestClose={onClose}
      onDismiss={leavingFor && (() => finish(leavingFor))}
    >
      <RiseIn sheet style={[styles.panel, { paddingBottom: bottom + SPACE.gutter }]}>
        <View style={styles.grip} />
        <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <ScrollView contentContainerStyle={styles.choices}>
          {choices.map((choice) => (
            <Touchable
              key={choice.label}
              label={choice.label}
              {...(choice.chosen !== undefined && { role: 'radio', 'aria-checked': choice.chosen })}
              onPress={() => choose(choice)}
              style={[styles.choice, choice.chosen && styles.chosen, choice.destructive && styles.destructive]}
            >
              {choice.icon && <IconTile icon={choice.icon} tone={choice.destructive ? 'danger' : undefined} />}
              <Text variant="button" ink={choice.destructive ? 'danger' : 'text'} style={styles.label}>
                {choice.label}
              </Text>
              {choice.chosen && <Icon name="check-circle" size={22} ink="primary" />}
            </Touchable>
          ))}
        </ScrollView>
        <Button kind="plain" label={t('common.cancel')} onPress={onClose} style={styles.cancel} />
      </RiseIn>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    width: '100%',
    maxWidth: WIDE_SCREEN,
    maxHeight: '88%',
    gap: SPACE.between,
    padding: SPACE.gutter,
    paddingTop: 10,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
  },
  grip: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, backgroundColor: palette.border },
  title: { textAlign: 'center' },
  choices: { gap: 8 },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: SPACE.card,
    paddingVertical: 8,
    borderRadius: RADIUS.option,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.tint.primary, borderColor: palette.primary },
  destructive: { backgroundColor: palette.tint.danger, borderColor: palette.danger },
  label: { flex: 1 },
  cancel: { minHeight: 52, marginTop: 4, borderRadius: RADIUS.option },
}));
