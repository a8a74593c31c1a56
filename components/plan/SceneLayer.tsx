import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import type { Box, Size } from '@/lib/geometry/box';
import type { Label, Scene, Shape } from '@/types/scene';

import { LabelFace, labelStyles } from './LabelFace';
import { PATH_DEFAULTS, SceneSheet } from './SceneSheet';

const ShapePath = memo(function ShapePath(shape: Omit<Shape, 'key'> & { testID: string }): ReactElement {
  return <Path {...PATH_DEFAULTS} {...shape} />;
});

type LabelProps = Omit<Label, 'key' | 'lines' | 'box'> & Box<'screen'> & { text: string };

const PlacedLabel = memo(function PlacedLabel({ x, y, background, ...face }: LabelProps): ReactElement {
  const { width, height } = face;
  return (
    <View style={[labelStyles.box, { left: x, top: y, width, height, backgroundColor: background }]}>
      <LabelFace {...face} />
    </View>
  );
});

type Props = { scene: Scene; viewport: Size; overdraw?: number };

export function SceneLayer({ scene, ...sheet }: Props): ReactElement {
  const paths = scene.shapes.map(({ key, ...shape }) => <ShapePath key={key} testID={key} {...shape} />);
  return (
    <SceneSheet {...sheet} paths={paths}>
      {scene.labels.map(({ key, lines, box, ...face }) => (
        <PlacedLabel key={key} text={lines.join('\n')} {...box} {...face} />
      ))}
    </SceneSheet>
  );
}
