import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { getDistanceKm, type Position } from '../../../domain/geo';
import { useOriginStore } from '../../context/DiscoverContext';
import { useServices } from '../../context/ServicesContext';
import { useRingCamera } from '../../hooks/discover/useRingCamera';
import { useTheme } from '../../hooks/useTheme';
import { toScreenPoint, type Size } from '../../services/map/mapGeometry';
import type { MapMarker, MapRing } from '../../services/map/mapView';
import type { MapShops } from '../../services/search/nearestSearch';
import type { NearbyShop } from '../../services/search/searchCriteria';
import { formatCount } from '../../utils/formatNumber';
import { IconButton } from '../IconButton';
import { ZoomButtons } from '../map/ZoomButtons';
import { MapStatus } from './MapStatus';
import { SelectedShops } from './SelectedShops';
import { getShopAreas } from './shopAreas';
import { findClusters, type ShopCluster } from './shopClusters';
import { OriginMarker, ShopMarker } from './ShopMarkers';

/** The height at the bottom of the map that a selected shop's card can cover. */
const CARD_CLEARANCE = 190;

interface ShopMapProps extends MapShops {
  summary: string;
  ring: MapRing;
  size: Size;
  isLoading: boolean;
}

export function ShopMap({
  shops,
  hasMore,
  summary,
  ring,
  size,
  isLoading,
}: ShopMapProps): ReactElement {
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const chooseMapPosition = useOriginStore((state) => state.chooseMapPosition);
  const loadedRadiusKm = hasMore ? (shops.at(-1)?.distanceKm ?? ring.radiusKm) : ring.radiusKm;
  const { camera, moveCamera, resetCamera } = useRingCamera(ring, loadedRadiusKm, size);
  const clusters = useMemo(() => findClusters(shops, { camera, size }), [shops, camera, size]);
  const areas = useMemo(() => getShopAreas(shops), [shops]);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function selectShops(ids: string[], position: Position): void {
    setSelectedIds(ids);
    const isBehindCard = toScreenPoint(position, { camera, size }).y > size.height - CARD_CLEARANCE;
    if (isBehindCard) moveCamera({ ...camera, center: position });
  }

  function createMarker({
    position,
    shops: members,
    expandedCamera,
  }: ShopCluster<NearbyShop>): MapMarker {
    const ids = members.map(({ id }) => id);
    const isSelected = ids.some((id) => selectedIds.includes(id));
    const onlyShop = members.length === 1 ? members[0] : undefined;
    return {
      key: [ids[0], ids.length, isSelected, isDark].join(),
      position,
      view: <ShopMarker shopCount={ids.length} isSelected={isSelected} />,
      button: {
        label: onlyShop?.name ?? formatCount(ids.length, 'shop'),
        onPress: () => (expandedCamera ? moveCamera(expandedCamera) : selectShops(ids, position)),
      },
    };
  }

  function clearSelection(): void {
    Keyboard.dismiss();
    setSelectedIds([]);
  }

  const originMarker = { key: `origin,${isDark}`, position: ring.center, view: <OriginMarker /> };
  const selectedShops = shops.filter(({ id }) => selectedIds.includes(id));
  const canSearchHere = hasMore || getDistanceKm(camera.center, ring.center) > ring.radiusKm / 2;

  return (
    <>
      <MapView
        size={size}
        camera={camera}
        ring={ring}
        areas={areas}
        markers={[originMarker, ...clusters.map(createMarker)]}
        onCameraChange={moveCamera}
        onPress={clearSelection}
      />
      <MapStatus
        summary={summary}
        isLoading={isLoading}
        onSearchHere={canSearchHere ? () => chooseMapPosition(camera.center) : undefined}
      />
      <ZoomButtons camera={camera} onCameraChange={moveCamera}>
        <IconButton icon="locate" label="Recentre" variant="plain" onPress={resetCamera} />
      </ZoomButtons>
      {selectedShops.length > 0 && (
        <SelectedShops key={selectedIds[0]} shops={selectedShops} mapWidth={size.width} />
      )}
    </>
  );
}
