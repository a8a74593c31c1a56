import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/lib/hooks/use-palette';
import { useLabelWords, useOpenProject } from '@/lib/hooks/use-workspace';
import type { PadaReading } from '@/lib/readings/readings';
import { SEPARATOR, spoken } from '@/lib/readings/wording';
import { TILES } from '@/lib/scene/styles';
import { RADIUS, SPACE } from '@/lib/theme/measures';
import { PADA_METHODS } from '@/lib/validations/project';
import { indexOnSide, sideOf } from '@/lib/vastu/names';

import { CodeTile } from './CodeTile';
import { PadaCard } from './PadaCard';
import { ReadingList, type ListProps } from './ReadingList';
import { Remark } from './Remark';
import type { OnPick } from './use-analysis-view';

const PadaRow = memo(function PadaRow({ pada, onPick }: { pada: PadaReading; onPick: OnPick }): ReactElement {
  const styles = useStyles();
  const { code, name, bearings, doors, hasDoor, area, share } = pada;
  return (
    <Touchable
      label={spoken(`${code} ${name}`, bearings, ...doors, area ?? share)}
      onPress={() => onPick({ kind: 'pada', code })}
      style={styles.row}
    >
      <CodeTile code={code} paint={hasDoor ? TILES.door : TILES.pada} />
      <View style={styles.fill}>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="caption" ink="mutedText">
          {[bearings, ...doors].join(SEPARATOR)}
        </Text>
      </View>
      <Text variant="strong">{area ?? share}</Text>
    </Touchable>
  );
});

/** The highlighted row opens into its card, which is brought to the top so that Next stays under the thumb. */
export function PadaList({ readings, highlight, onPick }: ListProps): ReactElement {
  const styles = useStyles();
  const words = useLabelWords();
  const method = useOpenProject(({ project }) => project.padaMethod);
  const change = useOpenProject((open) => open.change);
  const card = useRef<View>(null);

  return (
    <ReadingList highlight={highlight} rowRef={card} rowAtTop>
      <Segmented
        label={words('method.title')}
        options={PADA_METHODS.map((value) => ({ value, label: words(`method.${value}.name`) }))}
        value={method}
        onChange={(padaMethod) => {
          // An open card would draw the list away from this choice.
          if (highlight) onPick(null);
          change({ padaMethod });
        }}
      />
      <Remark>{`${words('explanation.pada')} ${readings.aboutMethod}`}</Remark>
      {readings.padas.flatMap((pada) => [
        indexOnSide(pada.code) === 1 && (
          <GroupHeading key={sideOf(pada.code)}>
            {words('reading.sidePadas', { side: words(`directionName.${sideOf(pada.code)}`) })}
          </GroupHeading>
        ),
        // One key for every pada's card, so that a screen reader's focus stays on Next.
        highlight?.kind === 'pada' && highlight.code === pada.code ? (
          <View key="card" ref={card} collapsable={false}>
            <PadaCard pada={pada} onPick={onPick} />
          </View>
        ) : (
          <PadaRow key={pada.code} pada={pada} onPick={onPick} />
        ),
      ])}
      {highlight && <View style={styles.runOut} />}
    </ReadingList>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    paddingRight: SPACE.card,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  fill: { flex: 1 },
  // Lets the last card reach the top too.
  runOut: { height: 200 },
}));
