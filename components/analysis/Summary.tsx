import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ToolName } from '@/lib/editor/work';
import { useLabelWords, useWorkspace } from '@/lib/hooks/use-workspace';
import type { Readings } from '@/lib/readings/readings';
import type { PadaCode } from '@/lib/vastu/names';

import { DoorCard } from './DoorCard';
import { Figures } from './Figures';
import { Legend } from './Legend';
import { ReadingList } from './ReadingList';
import { ReadingRow } from './ReadingRow';

type Props = { readings: Readings; onSelect: (pada: PadaCode) => void };

export function Summary({ readings, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { editor, openProject } = useWorkspace();
  const words = useLabelWords();
  const { north, northAngle, floorArea, warnings, doors, details } = readings;

  const editorButton = (label: string, tool: ToolName): ReactElement => {
    const open = (): void => {
      editor.chooseTool(tool);
      router.dismissTo(`/projects/${openProject.getState().project.id}`);
    };
    return <Button kind="plain" label={label} onPress={open} />;
  };
  const figures = [
    ...(northAngle ? [{ name: words('north'), value: northAngle }] : []),
    ...(floorArea ? [{ name: words('floorArea'), value: floorArea }] : []),
    { name: words('warnings'), value: String(warnings.length) },
  ];

  return (
    <ReadingList>
      {!northAngle && (
        <Notice tone="warning" message={north}>
          {editorButton(t('analysis.setNorth'), 'north')}
        </Notice>
      )}
      {figures.length > 1 && (
        <Card flush>
          <Figures figures={figures} columns={figures.length} style={styles.withoutHead} />
        </Card>
      )}

      {doors.map((door) => (
        <DoorCard key={door.id} door={door} onPress={() => onSelect(door.pada)} />
      ))}
      {!doors.length && (
        <Notice tone="primary" message={t('analysis.noDoors')}>
          {editorButton(t('analysis.addDoor'), 'door')}
        </Notice>
      )}

      {warnings.length > 0 && <GroupHeading>{words('warnings')}</GroupHeading>}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}

      {details.length > 0 && <GroupHeading>{words('details')}</GroupHeading>}
      {details.map(({ id, direction, label, categoryName, directionName, pada }) => (
        <ReadingRow
          key={id}
          code={direction ?? '·'}
          title={label}
          caption={label === categoryName ? directionName : `${categoryName} · ${directionName}`}
          values={[pada]}
        />
      ))}

      <GroupHeading>{words('legend')}</GroupHeading>
      <Legend />
      <Text variant="caption" ink="mutedText">
        {readings.method}
      </Text>
      {!floorArea && (
        <Notice tone="primary" message={t('analysis.noScale')}>
          {editorButton(t('analysis.setScale'), 'scale')}
        </Notice>
      )}
    </ReadingList>
  );
}

// The card's own border stands in for the first rule.
const styles = StyleSheet.create({ withoutHead: { marginTop: -1 } });
