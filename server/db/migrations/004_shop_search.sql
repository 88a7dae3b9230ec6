-- Each index includes the columns that a search filters on, so only the shops of the returned
-- page are read from the table.
CREATE INDEX shops_by_geohash ON shops (geohash, id)
  INCLUDE (categories, search_text) WHERE verification = 'verified';

-- The best shops of a cell, for cells of 4, 5 and 6 characters. The keys are negated instead of
-- descending, so that a cursor is a single row comparison.
CREATE INDEX shops_by_rating_4 ON shops (left(geohash, 4), (-rating_score), (-rating_count), id)
  INCLUDE (rating_score, rating_count, geohash, categories, search_text)
  WHERE verification = 'verified';
CREATE INDEX shops_by_rating_5 ON shops (left(geohash, 5), (-rating_score), (-rating_count), id)
  INCLUDE (rating_score, rating_count, geohash, categories, search_text)
  WHERE verification = 'verified';
CREATE INDEX shops_by_rating_6 ON shops (left(geohash, 6), (-rating_score), (-rating_count), id)
  INCLUDE (rating_score, rating_count, geohash, categories, search_text)
  WHERE verification = 'verified';

CREATE INDEX shops_by_trending_4 ON shops (left(geohash, 4), (-trending_score), (-rating_count), id)
  INCLUDE (trending_score, rating_count, geohash, categories, search_text)
  WHERE verification = 'verified' AND rating_count >= 3 AND trending_score > 0;
CREATE INDEX shops_by_trending_5 ON shops (left(geohash, 5), (-trending_score), (-rating_count), id)
  INCLUDE (trending_score, rating_count, geohash, categories, search_text)
  WHERE verification = 'verified' AND rating_count >= 3 AND trending_score > 0;
CREATE INDEX shops_by_trending_6 ON shops (left(geohash, 6), (-trending_score), (-rating_count), id)
  INCLUDE (trending_score, rating_count, geohash, categories, search_text)
  WHERE verification = 'verified' AND rating_count >= 3 AND trending_score > 0;
