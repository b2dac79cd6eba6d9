import { gradeResponse } from '../grading';

test.each([
  ['Amman', 'JOR'],
  ['Jerusalem', null],
])('"%s" typed as the capital of Palestine sets chosenId to %s', (text, expectedId) => {
  const question = { countryId: 'PSE', skill: 'countryToCapital' };
  expect(gradeResponse(question, { type: 'text', text }, 0).chosenId).toBe(expectedId);
});
