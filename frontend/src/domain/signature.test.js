import { MAX_LENGTH } from './limits';
import { buildSignatureDrawing, isSignatureComplete } from './signature';

const LINE = [
  { x: 10.04, y: 20.26 },
  { x: 50, y: 60 },
];
const TAP = [{ x: 5, y: 5 }];
const CANVAS = { width: 319.5, height: 180 };

it.each([
  ['two lines', [LINE, LINE], true],
  ['a line and a tap', [LINE, TAP], true],
  ['one line', [LINE], false],
  ['a line and an empty group', [LINE, []], false],
  ['only taps', [TAP, TAP], false],
])('judges %s', (_name, strokes, expected) => {
  expect(isSignatureComplete(strokes)).toBe(expected);
});

it('draws each stroke as a subpath on a canvas of whole pixels', () => {
  expect(buildSignatureDrawing({ strokes: [LINE, TAP], ...CANVAS })).toEqual({
    svgPath: 'M10 20.3L50 60M5 5L5 5',
    width: 320,
    height: 180,
  });
});

it('keeps a stroke that leaves the pad inside the canvas', () => {
  const strokes = [
    [
      { x: -8, y: 20 },
      { x: 400, y: 200 },
    ],
    TAP,
  ];

  expect(buildSignatureDrawing({ strokes, ...CANVAS }).svgPath).toMatch(/^M0 20L320 180M/);
});

it('thins a very long signature to the limit and keeps its end points', () => {
  const longStroke = Array.from({ length: 20_000 }, (_, index) => ({ x: index / 100, y: 100.5 }));

  const { svgPath } = buildSignatureDrawing({ strokes: [longStroke, TAP], ...CANVAS });

  expect(svgPath.length).toBeLessThanOrEqual(MAX_LENGTH.svgPath);
  expect(svgPath).toMatch(/^M0 100.5L.*L200 100.5M5 5L5 5$/);
});

it('refuses more strokes than the limit can hold', () => {
  const strokes = Array(5000).fill(LINE);

  expect(() => buildSignatureDrawing({ strokes, ...CANVAS })).toThrow('signature_too_large');
});
