import account from './account.json';
import atlas from './atlas.json';
import backup from './backup.json';
import common from './common.json';
import diagnostics from './diagnostics.json';
import legal from './legal.json';
import map from './map.json';
import plan from './plan.json';
import reminders from './reminders.json';
import settings from './settings.json';
import storage from './storage.json';

export const en = {
  account,
  atlas,
  backup,
  common,
  diagnostics,
  legal,
  map,
  plan,
  reminders,
  settings,
  storage,
};
