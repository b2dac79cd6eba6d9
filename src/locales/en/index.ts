import account from './account.json';
import achievement from './achievement.json';
import area from './area.json';
import atlas from './atlas.json';
import backup from './backup.json';
import classQuiz from './classQuiz.json';
import common from './common.json';
import daily from './daily.json';
import diagnostics from './diagnostics.json';
import forecast from './forecast.json';
import home from './home.json';
import legal from './legal.json';
import map from './map.json';
import mode from './mode.json';
import plan from './plan.json';
import progress from './progress.json';
import quiz from './quiz.json';
import reminders from './reminders.json';
import results from './results.json';
import settings from './settings.json';
import setup from './setup.json';
import storage from './storage.json';
import subscription from './subscription.json';

export const en = {
  account,
  achievement,
  area,
  atlas,
  backup,
  classQuiz,
  common,
  daily,
  diagnostics,
  forecast,
  home,
  legal,
  map,
  mode,
  plan,
  progress,
  quiz,
  reminders,
  results,
  settings,
  setup,
  storage,
  subscription,
};
