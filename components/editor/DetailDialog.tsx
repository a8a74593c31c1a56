import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextPrompt } from '@/components/ui/TextPrompt';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { LIMITS } from '@/lib/constants/limits';
import { useLabelWords } from '@/lib/hooks/use-workspace';
import { DETAIL_CATEGORIES } from '@/lib/validations/project';
import { typedOptionalLabel } from '@/lib/validations/typed-values';
import type { Detail } from '@/types/project';

type Props = { detail: Detail; onSave: (detail: Detail) => void; onCancel: () => void };

export function DetailDialog({ detail, onSave, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useLabelWords();
  const [category, setCategory] = useState(detail.category);
  return (
    <TextPrompt
      title={t(`editor.tools.${detail.kind}`)}
      // The category is usually enough, so the keyboard waits to be asked for.
      field={{
        label: t('editor.detail.field'),
        maxLength: LIMITS.labelLength,
        placeholder: words(`category.${category}`),
        autoFocus: false,
      }}
      initial={detail.label}
      schema={typedOptionalLabel}
      onSubmit={(label) => onSave({ ...detail, label, category })}
      onCancel={onCancel}
    >
      <View role="radiogroup" aria-label={t('editor.detail.category')} style={styles.categories}>
        {DETAIL_CATEGORIES.map((each) => {
          const name = words(`category.${each}`);
          return (
            <ToggleChip
              key={each}
              role="radio"
              label={name}
              caption={name}
              on={each === category}
              onChange={() => setCategory(each)}
              style={styles.category}
            />
          );
        })}
      </View>
    </TextPrompt>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  category: { flexGrow: 1, minWidth: '30%' },
});
