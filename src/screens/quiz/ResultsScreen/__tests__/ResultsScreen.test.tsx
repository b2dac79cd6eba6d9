import { screen } from '@testing-library/react-native';

import { progressRecord } from '@/src/storage/records';
import { pressButton, pressByRole } from '@/test/helpers/interactions';
import { answerQuestions, finishSession, readQuestion } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

describe('after a session with one miss in two questions', () => {
  let missedCountry;
  beforeEach(async () => {
    const { services } = await renderApp({
      plan: { goal: 'trip', targetCountryIds: ['FRA', 'PER'] },
    });
    await pressButton(/Capitals/);
    await pressByRole('radio', /My plan/);
    await pressButton('Start 2 questions');
    missedCountry = readQuestion().country;
    services.clock.advance({ seconds: 65 });
    await answerQuestions([false, true, true]);
  });

  test.each(['Accuracy: 50%', 'Time: 1:05'])('Results shows "%s"', (label) => {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('Results shows the new achievement', () => {
    expect(screen.getByText('First session')).toBeOnTheScreen();
  });

  test('the missed country links to its atlas entry', async () => {
    await pressButton(new RegExp(missedCountry.name));
    expect(screen.getByRole('heading', { name: missedCountry.name })).toBeOnTheScreen();
  });

  test('Review misses is one pass over the missed question', async () => {
    await pressButton('Review misses');
    expect(readQuestion().country).toBe(missedCountry);
    await answerQuestions([false]);
    expect(screen.getByLabelText('Accuracy: 0%')).toBeOnTheScreen();
  });
});

describe('after a placement round with one skip', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ plan: { goal: 'trip', targetCountryIds: ['IND', 'BTN'] } });
    await pressButton(/Skip what you know/);
    await pressButton("I don't know");
    await pressButton('Continue');
    await finishSession();
  });

  test('only the known item is stored, at a 6-day interval', async () => {
    const { items } = await app.readRecord(progressRecord);
    expect(Object.values(items)).toMatchObject([{ countryId: 'BTN', intervalDays: 6 }]);
  });

  test('Next round asks the remaining items', async () => {
    await pressButton('Next round');
    expect(readQuestion().answerText).toBe('India');
  });
});
