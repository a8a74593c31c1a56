import { memo, useLayoutEffect, useState, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/lib/geometry/box';
import { MovingPath } from '@/lib/platform/moving-path/moving-path';
import type { Scene } from '@/types/scene';

import { LabelFace, labelStyles } from './LabelFace';
import { followScene, type MovingLabel, type MovingParts, type MovingShape } from './moving-parts';
import { PATH_DEFAULTS, SceneSheet } from './SceneSheet';

const AnimatedPath = Animated.createAnimatedComponent(MovingPath);
const NO_PARTS: MovingParts = { shapes: [], labels: [] };

const ShapeInMotion = memo(function ShapeInMotion({ part: { look, value } }: { part: MovingShape }): ReactElement {
  const { key, ...shape } = look;
  const data = useAnimatedProps(() => ({ d: value.get() }));
  return <AnimatedPath {...PATH_DEFAULTS} {...shape} testID={key} animatedProps={data} />;
});

const LabelInMotion = memo(function LabelInMotion({ part: { look, value } }: { part: MovingLabel }): ReactElement {
  const { lines, box, background, fontSize, bold, colour } = look;
  const size = { width: box.width, height: box.height };
  const place = useAnimatedStyle(() => {
    const at = value.get();
    return { opacity: at ? 1 : 0, transform: [{ translateX: at?.x ?? 0 }, { translateY: at?.y ?? 0 }] };
  });
  return (
    <Animated.View style={[labelStyles.box, size, { left: 0, top: 0, backgroundColor: background }, place]}>
      <LabelFace text={lines.join('\n')} {...size} fontSize={fontSize} bold={bold} colour={colour} />
    </Animated.View>
  );
});

type Props = {
  /** Calls `draw` with the scene now, and again at each change. Returns the way to stop. */
  watch(draw: (scene: Scene) => void): () => void;
  viewport: Size;
  overdraw?: number;
};

/** A scene that changes in every frame. React draws each part once, and animated values move it. */
export function MovingScene({ watch, ...sheet }: Props): ReactElement {
  const [{ shapes, labels }, setParts] = useState(NO_PARTS);
  useLayoutEffect(() => {
    let parts = NO_PARTS;
    return watch((scene) => {
      const followed = followScene(parts, scene);
      if (followed !== parts) setParts((parts = followed));
    });
  }, [watch]);
  return (
    <SceneSheet
      {...sheet}
      paths={shapes.map((part) => (
        <ShapeInMotion key={part.id} part={part} />
      ))}
    >
      {labels.map((part) => (
        <LabelInMotion key={part.id} part={part} />
      ))}
    </SceneSheet>
  );
}
