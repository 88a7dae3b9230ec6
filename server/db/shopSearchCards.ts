import { getUtcOffsetMinutes } from '../services/timeZones';
import type { Page } from '../../domain/wire';

export interface CardRow {
  /** A ShopCard without `utcOffsetMinutes`. */
  cardJson: string;
  timeZone: string;
}

/** Selects a CardRow from `shops`. Parsing each column in Node only to serialize it is slower. */
export const CARD_COLUMNS = `
  (SELECT row_to_json(card)::text FROM (SELECT
    shops.id, name, type, categories, area_label AS "areaLabel", lat, lng, hours, verification,
    photo_urls[1] AS "photoUrl", booked_until AS "bookedUntil", rating_avg AS "ratingAvg",
    rating_count AS "ratingCount", trending_score AS "trendingScore",
    recent_delivery_count AS "recentDeliveryCount") card) AS "cardJson",
  time_zone AS "timeZone"`;

/** Returns the JSON of a Page<ShopCard>. */
export function serializeCardPage({ items, nextCursor }: Page<CardRow>, now: Date): string {
  const cards = items.map(
    ({ cardJson, timeZone }) =>
      `${cardJson.slice(0, -1)},"utcOffsetMinutes":${getUtcOffsetMinutes(timeZone, now)}}`,
  );
  return `{"items":[${cards.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
