import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components/ui/Segmented';
import { TextPrompt } from '@/components/ui/TextPrompt';
import { LENGTH_UNITS, usePreferences } from '@/lib/stores/preferences';
import { formatLength } from '@/lib/units/format';
import { typedLength } from '@/lib/validations/typed-values';

type Props = { onSave: (metres: number) => void; onCancel: () => void };

export function LengthDialog({ onSave, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = usePreferences((preferences) => preferences.lengthUnit);
  const units = LENGTH_UNITS.map((value) => ({ value, label: t(`editor.scale.${value}`) }));
  const otherUnit = unit === 'feet' ? 'metres' : 'feet';
  return (
    <TextPrompt
      title={t('editor.scale.title')}
      message={t('editor.scale.message')}
      field={{
        label: t('editor.scale.field'),
        placeholder: t(`editor.scale.example.${unit}`),
        keyboardType: 'numbers-and-punctuation',
        autoCapitalize: 'none',
        autoCorrect: false,
        beside: (
          <Segmented
            compact
            label={t('editor.scale.unit')}
            options={units}
            value={unit}
            onChange={(lengthUnit) => usePreferences.setState({ lengthUnit })}
          />
        ),
      }}
      schema={typedLength(unit)}
      echo={(metres) =>
        t('editor.scale.echo', { length: formatLength(metres, unit), other: formatLength(metres, otherUnit) })
      }
      onSubmit={onSave}
      onCancel={onCancel}
    />
  );
}
