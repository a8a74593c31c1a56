import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/lib/constants/limits';
import type { Saving } from '@/lib/hooks/use-import';
import { useTypedValue } from '@/lib/hooks/use-typed-value';
import type { NamingStep } from '@/lib/import/import-flow';
import { suggestedName } from '@/lib/import/suggested-name';
import { RADIUS, SPACE } from '@/lib/theme/measures';
import { LIGHT } from '@/lib/theme/palette';
import { projectNameSchema } from '@/lib/validations/project-name';

/** Of the window's height. */
const PREVIEW_MOST = 0.4;

type Props = {
  step: NamingStep;
  /** What was typed before the page was changed. */
  typedName?: string;
  saving: Saving;
  onCancel: (typedName: string) => void;
};

/** The name comes first and the buttons last, so that the keyboard covers only the preview. */
export function NamingScreen({ step: { file, plan, before }, typedName, saving, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const suggestion = suggestedName(file.name) || t('import.naming.untitled');
  const { input, submit } = useTypedValue(projectNameSchema, typedName ?? suggestion, saving.create);
  const cancel = (): void => onCancel(input.value);
  const hasPages = before.step === 'pages';
  const facts = { page: plan.pdfPage ?? 1, width: plan.planWidthPx, height: plan.planHeightPx };
  const previewHeight = Math.min(window.height * PREVIEW_MOST, (window.width * facts.height) / facts.width);

  return (
    <Screen
      back={hasPages && !saving.isBusy ? { onPress: cancel } : true}
      title={t('import.naming.title')}
      footer={
        <View style={styles.buttons}>
          <Button
            kind="plain"
            label={t(hasPages ? 'import.naming.changePage' : 'common.cancel')}
            disabled={saving.isBusy}
            onPress={cancel}
          />
          <Button label={t('import.naming.create')} busy={saving.isBusy} onPress={submit} style={styles.create} />
        </View>
      }
    >
      {saving.hasFailed && <Notice tone="danger" message={t('import.naming.saveFailed')} />}
      <Card>
        <Field
          label={t('import.naming.name')}
          maxLength={LIMITS.nameLength}
          returnKeyType="done"
          selectTextOnFocus
          {...input}
        />
      </Card>
      <Card style={styles.preview}>
        <Image
          source={plan.scratchImageUri}
          accessibilityLabel={t('import.naming.preview')}
          contentFit="contain"
          cachePolicy="none"
          style={[styles.picture, { height: previewHeight }]}
        />
        <Text variant="caption" ink="mutedText" style={styles.facts}>
          {t(hasPages ? 'import.naming.pageAndSize' : 'import.naming.size', facts)}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  create: { flex: 1 },
  preview: { gap: SPACE.between },
  picture: { borderRadius: RADIUS.segment, backgroundColor: LIGHT.card },
  facts: { textAlign: 'center' },
});
