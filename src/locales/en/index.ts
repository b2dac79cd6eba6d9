import atlas from './atlas.json';
import common from './common.json';
import plan from './plan.json';
import reminders from './reminders.json';
import storage from './storage.json';

export const en = {
  atlas,
  common,
  plan,
  reminders,
  storage,
};
