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

/** Matches the English or Urdu name. Names that start with `text` come first. */
export function searchCities(text: string): City[] {
  const query = normalizeCityName(text);
  const getNames = ({ name, nameUr = name }: City): string[] =>
    [name, nameUr].map(normalizeCityName);
  const matches = CITIES.filter((city) => getNames(city).some((name) => name.includes(query)));
  const prefixMatches = matches.filter((city) =>
    getNames(city).some((name) => name.startsWith(query)),
  );
  return [...new Set([...prefixMatches, ...matches])];
}

export function findCityByName(name: string | null): City | undefined {
  return CITIES.find((city) => city.name === name);
}

export function findNearestCity(position: Position): { city: City; distanceKm: number } {
  return CITIES.map((city) => ({ city, distanceKm: getDistanceKm(position, city) })).reduce(
    (nearest, candidate) => (candidate.distanceKm < nearest.distanceKm ? candidate : nearest),
  );
}
