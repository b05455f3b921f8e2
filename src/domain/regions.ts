import type { Region } from './settings';

const DEFAULT_REGION: Region = 'north-america';

/** ISO 3166-1 alpha-2 codes of the countries and territories whose population lives mostly south of the equator. */
const SOUTHERN_COUNTRY_CODES = [
  'AS AU CC CK CX FJ ID NC NF NR NU NZ PF PG PN SB TK TL TO TV VU WF WS', // Oceania and Southeast Asia
  'AR BO BR CL EC FK PE PY UY', // South America
  'AO BI BW CD CG IO KE KM LS MG MU MW MZ NA RE RW SC SH SZ TZ YT ZA ZM ZW', // Africa and the Indian Ocean
  'AQ BV GS HM TF', // Antarctic
].flatMap((codes) => codes.split(' '));

const NORTHERN_AMERICAS_COUNTRY_CODES = [
  'BM CA MX PM US', // North America
  'BZ CR GT HN NI PA SV', // Central America
  'AG AI AW BB BL BQ BS CU CW DM DO GD GP HT JM KN KY LC MF MQ MS PR SX TC TT VC VG VI', // Caribbean
  'CO GF GY SR VE', // South America
  'GU MP UM', // US territories in the North Pacific
].flatMap((codes) => codes.split(' '));

/** Returns a region in the country's hemisphere. Europe stands for every northern country outside the Americas. */
export function findRegionForCountry(countryCode: string | null): Region {
  if (!countryCode) return DEFAULT_REGION;
  const upperCaseCode = countryCode.toUpperCase();
  if (SOUTHERN_COUNTRY_CODES.includes(upperCaseCode)) return 'australia-nz';
  if (NORTHERN_AMERICAS_COUNTRY_CODES.includes(upperCaseCode)) return 'north-america';
  return 'europe';
}
