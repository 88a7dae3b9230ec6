import { normalizeSearchText } from '../../../domain/searchText';
import type { ShopCard } from '../../../domain/shops';
import type { NamedPosition } from '../../services/map/mapView';
import { isCityName } from '../../utils/cities';

/** "Liberty Market", from an `areaLabel` such as "Shop 3, Liberty Market, Lahore". */
function getAreaName(areaLabel: string): string {
  const parts = areaLabel.split(/[,،]/).map((part) => part.trim());
  return parts.filter((part) => part !== '' && !isCityName(part)).at(-1) ?? areaLabel;
}

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** One name for each area that `shops` mention, in the middle of its shops. The largest is first. */
export function getShopAreas(
  shops: Pick<ShopCard, 'areaLabel' | 'lat' | 'lng'>[],
): NamedPosition[] {
  const areas = new Map<string, { name: string; members: typeof shops }>();
  for (const shop of shops) {
    const name = getAreaName(shop.areaLabel);
    const key = normalizeSearchText(name);
    const area = areas.get(key) ?? { name, members: [] };
    area.members.push(shop);
    areas.set(key, area);
  }
  return [...areas.values()]
    .sort((first, second) => second.members.length - first.members.length)
    .map(({ name, members }) => ({
      name,
      lat: getMedian(members.map(({ lat }) => lat)),
      lng: getMedian(members.map(({ lng }) => lng)),
    }));
}
