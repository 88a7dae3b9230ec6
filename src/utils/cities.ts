import bundledCities from '../../assets/cities.json';
import { getDistanceKm, type Position } from '../../domain/geo';
import { normalizeSearchText } from '../../domain/searchText';

export interface City extends Position {
  name: string;
  nameUr?: string;
  province: string;
  major?: boolean;
}

const SUGGESTED_NAMES = ['Lahore', 'Karachi', 'Islamabad'];

function getListPriority({ name, major }: City): number {
  if (SUGGESTED_NAMES.includes(name)) return SUGGESTED_NAMES.indexOf(name);
  return SUGGESTED_NAMES.length + (major ? 0 : 1);
}

/** The suggested cities, then the other big ones, then the rest, each group as bundled (A to Z). */
export const CITIES: City[] = [...bundledCities].sort(
  (first, second) => getListPriority(first) - getListPriority(second),
);

export const SUGGESTED_CITIES = CITIES.slice(0, SUGGESTED_NAMES.length);

/** Spacing varies in both scripts ("Rahimyar Khan"), and Urdu's alif madda is often typed as alif. */
function normalizeCityName(name: string): string {
  return normalizeSearchText(name)
    .replace(/[\s.-]/g, '')
    .replace(/آ/g, 'ا');
}

const NORMALIZED_CITIES = CITIES.map((city) => ({
  city,
  names: [city.name, city.nameUr ?? city.name].map(normalizeCityName),
}));
const CITY_NAMES = new Set(NORMALIZED_CITIES.flatMap(({ names }) => names));

/** Matches the English or Urdu name. Names that start with `text` come first. */
export function searchCities(text: string): City[] {
  const query = normalizeCityName(text);
  const matches = NORMALIZED_CITIES.filter(({ names }) =>
    names.some((name) => name.includes(query)),
  );
  const prefixMatches = matches.filter(({ names }) => names.some((name) => name.startsWith(query)));
  return [...new Set([...prefixMatches, ...matches])].map(({ city }) => city);
}

export function isCityName(text: string): boolean {
  return CITY_NAMES.has(normalizeCityName(text));
}

export function findCityByName(name: string | null): City | undefined {
  return CITIES.find((city) => city.name === name);
}

export function findNearestCity(position: Position): { city: City; distanceKm: number } {
  return CITIES.map((city) => ({ city, distanceKm: getDistanceKm(position, city) })).reduce(
    (nearest, candidate) => (candidate.distanceKm < nearest.distanceKm ? candidate : nearest),
  );
}
