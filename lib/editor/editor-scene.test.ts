import { boxesMeet } from '@/lib/geometry/box';
import { at, open, READY } from '@/testing/driven-editor';

import { movingScene, stillScene } from './editor-scene';
import { toolNamed } from './toolbox';

const view = { camera: { zoom: 0.4, x: 0, y: 0 }, viewport: { width: 400, height: 400 }, overdraw: 0, reserved: [] };
const layers = { directions: true, padas: true, brahmasthan: true };

function withSelectedDoor() {
  const editor = open(READY, 'door');
  editor.around.zoom = view.camera.zoom;
  editor.drag(at(900, 410), at(900, 490));
  return { state: editor.state, context: editor.context, layers, view: view as any };
}

test('no label lies on another while a door is selected', () => {
  const { labels } = stillScene(withSelectedDoor(), { part: 'nothing' });
  const covered = labels.filter((label) => labels.some((other) => other !== label && boxesMeet(label.box, other.box)));
  expect(covered.map(({ lines }) => lines)).toEqual([]);
  expect(labels.map(({ lines }) => lines.join(' '))).toEqual(expect.arrayContaining(['Door 1', 'E4']));
});

test('a dragged door carries the code of the pada that it has reached', () => {
  const sight = withSelectedDoor();
  const preview = toolNamed('door').grip(sight.context, at(900, 450)).drag(at(900, 650));
  expect(movingScene(sight, preview).labels.map(({ lines }) => lines)).toEqual([['E6']]);
});
