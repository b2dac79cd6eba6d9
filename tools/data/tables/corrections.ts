// Values that replace those of the source packages. Keys are country ids unless stated otherwise.

/** The date on which the generated facts were last compared with independent sources. */
export const FACTS_CHECKED_DATE = '2027-01-08';

export const NAMES: Record<string, string> = {
  CIV: "Côte d'Ivoire",
  NRU: 'Naoero (Nauru)',
  STP: 'São Tomé and Príncipe',
  TLS: 'Timor-Leste',
};

export const CAPITALS: Record<string, string> = {
  GNQ: 'Ciudad de la Paz',
  ISL: 'Reykjavík',
  LKA: 'Sri Jayawardenepura Kotte',
  MNG: 'Ulaanbaatar',
  SMR: 'San Marino',
  SWZ: 'Mbabane',
  USA: 'Washington, D.C.',
};

/** For capitals whose name matches no GeoNames city of the country, or more than one. */
export const CAPITAL_COORDINATES: Record<string, { lat: number; lon: number }> = {
  CRI: { lat: 9.93, lon: -84.08 },
  KIR: { lat: 1.33, lon: 172.98 },
  LKA: { lat: 6.88, lon: 79.91 },
  MMR: { lat: 19.75, lon: 96.13 },
  MNG: { lat: 47.91, lon: 106.88 },
  USA: { lat: 38.9, lon: -77.04 },
  VNM: { lat: 21.02, lon: 105.84 },
};

export const AREAS_KM2: Record<string, number> = {
  GBR: 243_610,
  PSE: 6_220,
  SGP: 719,
  XKX: 10_887,
};

/** Rounded World Bank figures for 2025, where CLDR's figure is far from them. */
export const POPULATIONS: Record<string, number> = {
  ALB: 2_350_000,
  BIH: 3_140_000,
  CPV: 527_000,
  DJI: 1_180_000,
  ERI: 3_610_000,
  GEO: 3_940_000,
  KGZ: 7_340_000,
  KNA: 47_000,
  KWT: 4_870_000,
  MCO: 38_000,
  MDA: 2_380_000,
  MDV: 530_000,
  MHL: 36_000,
  MKD: 1_820_000,
  MLT: 581_000,
  MRT: 5_320_000,
  NRU: 12_000,
  OMN: 5_490_000,
  PLW: 18_000,
  SOM: 19_700_000,
  SYC: 123_000,
  TKM: 7_620_000,
  TUV: 9_500,
  XKX: 1_580_000,
  YEM: 41_800_000,
};

/** Changes to CLDR's official languages, as language codes. */
export const LANGUAGE_CHANGES: Record<string, { add?: string[]; remove?: string[] }> = {
  BFA: { add: ['mos'] },
  BOL: { add: ['gn'] },
  CHE: { add: ['rm'], remove: ['gsw'] },
  COM: { add: ['swb'], remove: ['zdj', 'wni'] },
  DZA: { add: ['zgh'], remove: ['fr'] },
  IRQ: { add: ['ku'] },
  LIE: { remove: ['gsw'] },
  MAR: { add: ['zgh'], remove: ['fr', 'tzm'] },
  MDG: { remove: ['en'] },
  MKD: { add: ['sq'] },
  MLI: { add: ['bm'] },
  MNE: { add: ['cnr'] },
  NER: { add: ['ha'] },
  NGA: { remove: ['yo'] },
  NOR: { remove: ['nb', 'nn'] },
  PER: { add: ['ay'] },
  RWA: { add: ['sw'] },
  SYC: { add: ['crs'] },
  TUN: { remove: ['fr'] },
  UKR: { remove: ['ru'] },
  ZAF: { add: ['zu', 'xh', 'af', 'nso', 'tn', 'st', 'ts', 'ss', 've', 'nr'] },
};

/** Keyed by language code. */
export const LANGUAGE_NAMES: Record<string, string> = {
  cnr: 'Montenegrin',
  crs: 'Seychellois Creole',
  mos: 'Mooré',
  na: 'Nauruan',
  ny: 'Chichewa',
  rn: 'Kirundi',
  tvl: 'Tuvaluan',
  zgh: 'Tamazight',
};

/** Keyed by ISO 4217 code, for names that lowercasing the last word does not turn into prose. */
export const CURRENCY_NAMES: Record<string, string> = {
  BAM: 'Convertible mark',
  ILS: 'Israeli new shekel',
  STN: 'São Tomé and Príncipe dobra',
  TTD: 'Trinidad and Tobago dollar',
  ZWG: 'Zimbabwe Gold (ZiG)',
};
