import { getOpeningFrame } from '../openingFrame';

const scope = { type: 'region', name: 'Melanesia' };

test.each([
  ['Oceania', { mode: 'coaching' }],
  ['Oceania', { mode: 'map', scope: { type: 'world' } }],
  ['Melanesia', { mode: 'map', scope }],
  ['Melanesia', { mode: 'class', quiz: { mode: 'map', scope } }],
])('getOpeningFrame returns %s for Fiji in the session %j', (expectedFrame, request) => {
  expect(getOpeningFrame(request, 'FJI')).toBe(expectedFrame);
});
