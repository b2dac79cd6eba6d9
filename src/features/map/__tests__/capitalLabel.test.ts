import { getCapitalLabelPosition } from '../capitalLabel';

test.each([
  ['on the side away from the center', 'Lima', { x: 100, y: 100 }, 'end'],
  ['on the inner side when the outer one is too narrow', 'Bratislava', { x: 30, y: 100 }, 'start'],
  ['centered when neither side fits', 'Sri Jayawardenepura Kotte', { x: 120, y: 100 }, 'middle'],
])('getCapitalLabelPosition puts the label %s', (_title, name, point, expected) => {
  const { textAnchor } = getCapitalLabelPosition(name, point, { width: 280, height: 187 });

  expect(textAnchor).toBe(expected);
});
