import { makeMutable, type SharedValue } from 'react-native-reanimated';

import type { ScreenPoint } from '@/lib/geometry/point';
import type { Label, Scene, Shape } from '@/types/scene';

/** `look` is as it was first drawn. `shown` is the value last sent, since reading one back waits for the UI thread. */
export type MovingPart<Look, Value> = { id: string; look: Look; value: SharedValue<Value>; shown: Value };
export type MovingShape = MovingPart<Shape, string>;
export type MovingLabel = MovingPart<Label, ScreenPoint | null>;
export type MovingParts = { shapes: MovingShape[]; labels: MovingLabel[] };

type Kind<Look, Value> = {
  idOf(look: Look): string;
  valueOf(look: Look): Value;
  hidden: Value;
  same(a: Value, b: Value): boolean;
};

const SHAPES: Kind<Shape, string> = {
  idOf: ({ key, stroke, fill }) => `${key} ${stroke} ${fill}`,
  valueOf: ({ d }) => d,
  // An empty path would leave the last one drawn on a phone.
  hidden: 'M0 0',
  same: (a, b) => a === b,
};

const LABELS: Kind<Label, ScreenPoint | null> = {
  idOf: ({ key, lines, background }) => `${key} ${lines} ${background}`,
  valueOf: ({ box: { x, y } }) => ({ x, y }),
  hidden: null,
  same: (a, b) => a?.x === b?.x && a?.y === b?.y,
};

/** Gives the same list unless a part is new. One that has gone is hidden and kept, as it may well come back. */
function follow<Look, Value>(
  parts: MovingPart<Look, Value>[],
  looks: Look[],
  { idOf, valueOf, hidden, same }: Kind<Look, Value>,
): MovingPart<Look, Value>[] {
  const unseen = new Map(parts.map((part) => [part.id, part]));
  const send = (part: MovingPart<Look, Value>, value: Value): MovingPart<Look, Value> => {
    if (!same(part.shown, value)) part.value.set((part.shown = value));
    return part;
  };
  const seen = looks.map((look) => {
    const [id, value] = [idOf(look), valueOf(look)];
    const part = unseen.get(id);
    unseen.delete(id);
    return part ? send(part, value) : { id, look, value: makeMutable(value), shown: value };
  });
  unseen.forEach((part) => send(part, hidden));
  return seen.length + unseen.size === parts.length ? parts : [...seen, ...unseen.values()];
}

/** Moves the parts to where the scene has them. The result is another object only if React must draw a new part. */
export function followScene(parts: MovingParts, scene: Scene): MovingParts {
  const shapes = follow(parts.shapes, scene.shapes, SHAPES);
  const labels = follow(parts.labels, scene.labels, LABELS);
  return shapes === parts.shapes && labels === parts.labels ? parts : { shapes, labels };
}
