import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Notice } from '@/components/ui/Notice';
import { useLabelWords, useWorkspace } from '@/lib/hooks/use-workspace';

import { CentreCard } from './CentreCard';
import { DetailRow } from './DetailRow';
import { DoorCard } from './DoorCard';
import { HeadCard } from './HeadCard';
import { Legend } from './Legend';
import { ReadingList, type ListHandle, type ListProps } from './ReadingList';
import { Remark } from './Remark';
import { Warnings } from './Warnings';

export function Summary({ readings, highlight, onPick }: ListProps): ReactElement {
  const { t } = useTranslation();
  const { editor, openProject } = useWorkspace();
  const words = useLabelWords();
  const list = useRef<ListHandle>(null);
  const row = useRef<View>(null);
  const warningsBlock = useRef<View>(null);
  const { north, northAngle, floorArea, warnings, doors, details, centre, method } = readings;

  const editorButton = (label: string, tool: 'north' | 'door' | 'room' | 'scale'): ReactElement => {
    const open = (): void => {
      editor.chooseTool(tool);
      router.dismissTo(`/projects/${openProject.getState().project.id}`);
    };
    return <Button kind="plain" label={label} onPress={open} />;
  };

  return (
    <ReadingList ref={list} highlight={highlight} rowRef={row}>
      {!northAngle && (
        <Notice tone="warning" message={north}>
          {editorButton(t('analysis.setNorth'), 'north')}
        </Notice>
      )}
      {(northAngle || floorArea || doors.length > 0) && (
        <HeadCard
          readings={readings}
          onPick={onPick}
          onWarnings={() => list.current?.bringToTop(warningsBlock.current)}
        />
      )}
      {warnings.length > 0 && <Warnings ref={warningsBlock} warnings={warnings} />}

      <GroupHeading>{words('doors')}</GroupHeading>
      <Remark>{words('explanation.pada')}</Remark>
      {doors.map((door) => (
        <DoorCard key={door.id} door={door} onPick={onPick} />
      ))}
      {doors.length > 0 ? (
        <Remark>{`${words('explanation.northRange')}\n${method}`}</Remark>
      ) : (
        <Notice tone="primary" message={t('analysis.noDoors')}>
          {editorButton(t('analysis.addDoor'), 'door')}
        </Notice>
      )}

      <GroupHeading>{words('details')}</GroupHeading>
      {details.some(({ shares }) => shares) && <Remark>{words('explanation.shares')}</Remark>}
      {details.length > 0 ? (
        <Card flush>
          {details.map((detail) => (
            <DetailRow
              key={detail.id}
              detail={detail}
              pickedRef={highlight?.kind === 'detail' && highlight.id === detail.id ? row : null}
              onPick={onPick}
            />
          ))}
        </Card>
      ) : (
        <Notice tone="primary" message={t('analysis.noRooms')}>
          {editorButton(t('analysis.addRoom'), 'room')}
        </Notice>
      )}

      <GroupHeading>{words('brahmasthan')}</GroupHeading>
      <Remark>{words('explanation.brahmasthan')}</Remark>
      <CentreCard centre={centre} pickedRef={highlight?.kind === 'brahmasthan' ? row : null} onPick={onPick} />

      <GroupHeading>{words('legend')}</GroupHeading>
      <Legend />
      {!floorArea && (
        <Notice tone="primary" message={t('analysis.noScale')}>
          {editorButton(t('analysis.setScale'), 'scale')}
        </Notice>
      )}
    </ReadingList>
  );
}
