// Text for learners, keyed by country id.

// In quiz feedback a note can follow the country's name, so it never calls the capital "it" or "here".
export const CAPITAL_NOTES: Record<string, string> = {
  BDI: 'Bujumbura was the capital until 2019.',
  BEN: 'The government sits in Cotonou.',
  BOL: 'The government sits in La Paz.',
  CHE: 'Bern is the capital in practice, not in law.',
  CIV: 'Much of the government is in Abidjan.',
  GNQ: 'Malabo was the capital until 2026.',
  IDN: 'A new capital, Nusantara, is planned.',
  ISR: 'The status of Jerusalem is disputed; most embassies are in Tel Aviv.',
  LKA: 'Colombo is the commercial capital.',
  MYS: 'The government sits in Putrajaya.',
  NLD: 'The government sits in The Hague.',
  NRU: 'There is no official capital; the government sits in Yaren.',
  PSE: 'The government sits in Ramallah; Palestine claims East Jerusalem as its capital.',
  SWZ: 'Lobamba is the royal and legislative capital.',
  TZA: 'Dar es Salaam is the former capital.',
  YEM: 'Aden is the temporary seat of government.',
  ZAF: 'Cape Town is the legislative capital, Bloemfontein the judicial.',
};

const EUROPE_AND_ASIA_NOTE = 'Often counted in both Europe and Asia.';

export const CONTINENT_NOTES: Record<string, string> = {
  ARM: EUROPE_AND_ASIA_NOTE,
  AZE: EUROPE_AND_ASIA_NOTE,
  CYP: EUROPE_AND_ASIA_NOTE,
  GEO: EUROPE_AND_ASIA_NOTE,
  KAZ: EUROPE_AND_ASIA_NOTE,
  RUS: EUROPE_AND_ASIA_NOTE,
  TUR: EUROPE_AND_ASIA_NOTE,
};

export const FLAG_NOTES: Record<string, string> = {
  AFG: 'This is the tricolor used until 2021. The Taliban government flies a white flag with black script.',
};
