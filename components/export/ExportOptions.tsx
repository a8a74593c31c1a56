import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { EXPORT_FORMATS, PAGE_SIZES } from '@/lib/validations/project';
import type { ExportChoices } from '@/types/project';

type Props = { choices: ExportChoices; onChange(change: Partial<ExportChoices>): void };

/** Only the choices that the chosen format has. */
export function ExportOptions({ choices, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { format } = choices;
  return (
    <>
      <Card style={styles.card}>
        <Text variant="cardTitle">{t('export.format.title')}</Text>
        <Segmented
          label={t('export.format.title')}
          options={EXPORT_FORMATS.map((value) => ({ value, label: t(`export.format.${value}.name`) }))}
          value={format}
          onChange={(format) => onChange({ format })}
        />
        <Text ink="mutedText">{t(`export.format.${format}.about`)}</Text>
      </Card>
      <Card flush>
        <ToggleRow
          icon="note-text-outline"
          label={t('export.notes')}
          value={choices.notes}
          onChange={(notes) => onChange({ notes })}
        />
        {format !== 'json' && (
          <ToggleRow
            icon="map-legend"
            label={t('export.legend')}
            value={choices.legend}
            onChange={(legend) => onChange({ legend })}
          />
        )}
      </Card>
      {format === 'pdf' && (
        <Card style={styles.card}>
          <Text variant="cardTitle">{t('export.pageSize.title')}</Text>
          <Segmented
            label={t('export.pageSize.title')}
            options={PAGE_SIZES.map((value) => ({ value, label: t(`export.pageSize.${value}`) }))}
            value={choices.pageSize}
            onChange={(pageSize) => onChange({ pageSize })}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
