import { configure, render, screen, waitFor } from '@testing-library/react-native';

import { palettes } from '@/src/theme/palettes';
import {
  getDrawnCamera,
  getDrawnFill,
  layOutMap,
  panMap,
  pinchMap,
  tapCountry,
  tapMap,
} from '@/test/helpers/mapGestures';

import { MapQuestion } from '../MapQuestion';

// Camera animations run on real timers.
configure({ asyncUtilTimeout: 10_000 });

async function renderQuestion(props = {}) {
  const onAnswer = jest.fn();
  render(
    <MapQuestion
      targetId="PRY"
      frame="South America"
      chosenId={undefined}
      onAnswer={onAnswer}
      {...props}
    />,
  );
  await layOutMap();
  return { onAnswer };
}

test('an unanswered question neither highlights nor names the target', async () => {
  await renderQuestion();

  expect(getDrawnFill('PRY')).toBe(palettes.light.mapLand);
  expect(screen.queryByText('Paraguay')).not.toBeOnTheScreen();
});

test('a tap answers with the tapped country', async () => {
  const { onAnswer } = await renderQuestion();

  await tapCountry('BOL');

  expect(onAnswer.mock.calls).toEqual([['BOL']]);
});

test('the end of a pan or a pinch is no answer', async () => {
  const { onAnswer } = await renderQuestion();

  await panMap({ x: 30, y: 0 });
  await pinchMap(2);

  expect(onAnswer).not.toHaveBeenCalled();
});

test('a tap on the sea shows a hint instead of answering', async () => {
  const { onAnswer } = await renderQuestion();

  await tapMap({ x: 290, y: 280 });

  expect(screen.getByText("That's the sea. Tap a country.")).toBeOnTheScreen();
  expect(onAnswer).not.toHaveBeenCalled();
});

test('a tap between tiny countries zooms in, and the next tap answers', async () => {
  const { onAnswer } = await renderQuestion({ targetId: 'LCA', frame: 'North America' });
  const openingZoom = getDrawnCamera().unitsPerPoint;

  await tapCountry('GRD');
  await waitFor(() => expect(getDrawnCamera().unitsPerPoint).toBeLessThan(openingZoom));
  await tapCountry('LCA');

  expect(onAnswer.mock.calls).toEqual([['LCA']]);
});

test('a miss highlights and names the target and the tapped country', async () => {
  await renderQuestion({ chosenId: 'BOL' });

  expect(getDrawnFill('PRY')).toBe(palettes.light.primary);
  expect(getDrawnFill('BOL')).toBe(palettes.light.error);
  expect(screen.getByText('Paraguay')).toBeOnTheScreen();
  expect(screen.getByText('Bolivia')).toBeOnTheScreen();
});

test('"I don\'t know" labels only the target', async () => {
  await renderQuestion({ chosenId: null });

  expect(screen.getByTestId('map-label')).toHaveTextContent(/Paraguay/);
});

test('an answered question ignores taps', async () => {
  const { onAnswer } = await renderQuestion({ chosenId: 'PRY' });

  await tapCountry('BRA');

  expect(onAnswer).not.toHaveBeenCalled();
});
