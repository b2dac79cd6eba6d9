import { returnToForeground } from '@/test/helpers/device';
import { pressButton } from '@/test/helpers/interactions';
import { finishSession } from '@/test/helpers/quiz';
import { renderApp } from '@/test/helpers/renderApp';

const plan = { reminderTime: '19:00' };

test('returning to the foreground extends the schedule', async () => {
  const { services } = await renderApp({ plan });
  services.clock.advance({ days: 3 });
  await returnToForeground();

  expect(services.reminders.scheduled.at(-1)?.triggerAt).toEqual(new Date(2027, 0, 24, 19));
});

test("finishing a session cancels that day's reminder", async () => {
  const { services } = await renderApp({ plan: { ...plan, dailyMinutes: 5 } });
  await pressButton('Start');
  await finishSession();

  expect(services.reminders.scheduled[0].triggerAt).toEqual(new Date(2027, 0, 9, 19));
});

test('the reminder names a streak that is about to end', async () => {
  const streak = { currentStreak: 4, bestStreak: 4, lastActiveDate: '2027-01-07' };
  const { services } = await renderApp({ plan, progress: { streak } });

  expect(services.reminders.scheduled[0].title).toBe('Keep your 4-day streak going');
});
