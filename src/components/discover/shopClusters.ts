import Supercluster from 'supercluster';
import { getDistanceKm, type Position } from '../../../domain/geo';
import {
  fitCamera,
  getBounds,
  MAX_ZOOM,
  WORLD_SIZE,
  type MapCamera,
  type Viewport,
} from '../../services/map/mapGeometry';

/** Shops drawn closer together than this many points share a marker. */
const CLUSTER_RADIUS = 40;
/** Markers this far outside the view are kept, so that they are there when a drag begins. */
const VIEW_MARGIN = 80;
/** Keeps the shops of an expanded cluster clear of the controls at the edges of the map. */
const EXPANSION_PADDING_RATIO = 1.25;

export interface ShopCluster<Shop> {
  position: Position;
  shops: Shop[];
  /** The camera that separates `shops`. Null for one shop, or for several in one building. */
  expandedCamera: MapCamera | null;
}

export function findClusters<Shop extends Position>(
  allShops: Shop[],
  viewport: Viewport,
): ShopCluster<Shop>[] {
  const zoomLevel = Math.min(Math.floor(viewport.camera.zoom), MAX_ZOOM);
  const zoomFraction = viewport.camera.zoom - zoomLevel;
  const index = new Supercluster<{ shop: Shop }, object>({
    // The library has whole zoom levels only, so the fraction scales its world instead.
    extent: WORLD_SIZE * 2 ** zoomFraction,
    radius: CLUSTER_RADIUS,
    minZoom: zoomLevel,
    maxZoom: MAX_ZOOM,
  }).load(
    allShops.map((shop) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [shop.lng, shop.lat] },
      properties: { shop },
    })),
  );

  const { southWest, northEast } = getBounds(viewport, VIEW_MARGIN);
  const features = index.getClusters(
    [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
    zoomLevel,
  );

  return features.map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const position = { lat, lng };
    if ('shop' in properties) return { position, shops: [properties.shop], expandedCamera: null };

    const shops = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.shop);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id) + zoomFraction;
    if (expansionZoom > MAX_ZOOM) return { position, shops, expandedCamera: null };

    const radiusKm = Math.max(...shops.map((shop) => getDistanceKm(position, shop)));
    const fittedCamera = fitCamera(position, radiusKm * EXPANSION_PADDING_RATIO, viewport.size);
    const zoom = Math.max(expansionZoom, fittedCamera.zoom);
    return { position, shops, expandedCamera: { center: position, zoom } };
  });
}
