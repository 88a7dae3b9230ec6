import Supercluster from 'supercluster';
import { getDistanceKm, type Position } from '../../domain/geo';
import {
  fitCamera,
  getBounds,
  MAX_ZOOM,
  MIN_ZOOM,
  WORLD_SIZE,
  type MapCamera,
  type Viewport,
} from '../services/map/mapGeometry';

/** At a whole zoom level. Half a level further out it is 45 points, which is one touch target. */
const CLUSTER_RADIUS = 64;
/** Markers this far outside the view are kept, so that they are there when a drag begins. */
const VIEW_MARGIN = 80;

export interface ShopCluster<Shop> {
  position: Position;
  shops: Shop[];
  /** The camera that separates `shops`. Null for one shop, or for several in one building. */
  expandedCamera: MapCamera | null;
}

type ClusterFinder<Shop> = (viewport: Viewport) => ShopCluster<Shop>[];

export function createClusterFinder<Shop extends Position>(allShops: Shop[]): ClusterFinder<Shop> {
  const index = new Supercluster<{ shop: Shop }, object>({
    extent: WORLD_SIZE,
    radius: CLUSTER_RADIUS,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
  }).load(
    allShops.map((shop) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [shop.lng, shop.lat] },
      properties: { shop },
    })),
  );

  return (viewport) => {
    const { southWest, northEast } = getBounds(viewport, VIEW_MARGIN);
    // A native map asked for zoom 13 can report 12.99, which the library would round down.
    const features = index.getClusters(
      [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
      Math.round(viewport.camera.zoom),
    );

    return features.map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const position = { lat, lng };
      if ('shop' in properties) return { position, shops: [properties.shop], expandedCamera: null };

      const shops = index
        .getLeaves(properties.cluster_id, Infinity)
        .map((leaf) => leaf.properties.shop);
      const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
      if (expansionZoom > MAX_ZOOM) return { position, shops, expandedCamera: null };

      const radiusKm = Math.max(...shops.map((shop) => getDistanceKm(position, shop)));
      const zoom = Math.max(expansionZoom, fitCamera(position, radiusKm, viewport.size).zoom);
      return { position, shops, expandedCamera: { center: position, zoom } };
    });
  };
}
