/** Alpha-2 codes of the countries that are included besides the 193 UN members. */
export const NON_UN_MEMBER_CODES = ['PS', 'TW', 'VA', 'XK'];

/** Atlas entries that are open without Pro. */
export const FREE_IDS = [
  ...['EGY', 'KEN', 'MAR', 'ZAF'], // Africa
  ...['CHN', 'IND', 'JPN', 'THA'], // Asia
  ...['FRA', 'GRC', 'ISL', 'ITA'], // Europe
  ...['CAN', 'MEX', 'USA'], // North America
  ...['AUS', 'NZL'], // Oceania
  ...['ARG', 'BRA', 'PER'], // South America
];

/** Countries whose name takes "the" inside a sentence. */
export const DEFINITE_ARTICLE_IDS =
  'ARE BHS CAF COD COG COM DOM GBR GMB MDV MHL NLD PHL SLB USA'.split(' ');

/** Countries whose capital reveals their name, in full or in part. */
export const CAPITAL_REVEALS_NAME_IDS =
  'AND BRA DJI DOM DZA GNB GTM KWT LKA LUX MCO MEX PAN SGP SLV SMR STP TUN VAT'.split(' ');
