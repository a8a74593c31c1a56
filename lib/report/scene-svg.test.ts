import { escapeMarkup } from './escape';
import { sceneSvg } from './scene-svg';

const label = { key: 'a', box: { x: 10, y: 20, width: 60, height: 40 }, fontSize: 12, bold: true, colour: '#111' };

test("a shape has SVG's attribute names, and no fill unless it asks for one", () => {
  const shapes = [{ key: 'wall', d: 'M0 0L1 1', stroke: '#000', strokeWidth: 2 }];
  expect(sceneSvg({ shapes, labels: [] })).toBe('<path d="M0 0L1 1" stroke="#000" stroke-width="2" fill="none"/>');
});

test("each line of a label is centred in its own script's font, over the background", () => {
  const svg = sceneSvg({ shapes: [], labels: [{ ...label, lines: ['S4', 'गृहक्षत'], background: '#fff' }] });
  expect(svg).toMatch(/^<rect x="10" y="20" width="60" height="40"/);
  expect(svg).toMatch(/<text x="40" [^>]*font-family="Inter[^>]*>S4<.*font-family="'Noto[^>]*>गृहक्षत</);
});

test("users' text stays text", () => {
  const svg = sceneSvg({ shapes: [], labels: [{ ...label, lines: ['</text><script>alert(1)</script> & "x"'] }] });
  expect(svg).toContain('>&lt;/text&gt;&lt;script&gt;alert(1)&lt;/script&gt; &amp; &quot;x&quot;</text>');
});

test('what XML forbids is dropped, and emoji and line breaks are kept', () => {
  expect(escapeMarkup('a\u0000\u000b\u001f\ud83d b\ude00\uffff 🏠\n\t')).toBe('a b 🏠\n\t');
});
