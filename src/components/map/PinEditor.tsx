import { useState, type ReactElement } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Position } from '../../../domain/geo';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../hooks/useStyles';
import type { MapCamera } from '../../services/map/mapGeometry';
import { findNearestCity, type City } from '../../utils/cities';
import { defineStyles } from '../../utils/theme';
import { Banner } from '../Banner';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Screen, ScreenBody } from '../Screen';
import { SearchField } from '../SearchField';
import { TabHeader } from '../TabHeader';
import { CityList } from './CityList';
import { describePosition } from './describePosition';
import { MapFrame } from './MapFrame';
import { PinMarker } from './PinMarker';
import { ZoomButtons } from './ZoomButtons';

const CITY_ZOOM = 12;
const STREET_ZOOM = 15;
const CITY_RADIUS_KM = 25;

interface PinEditorProps {
  initialPosition: Position | null;
  onConfirm: (position: Position) => void;
  onClose: () => void;
}

interface CenterPinMapProps {
  camera: MapCamera;
  onCameraChange: (camera: MapCamera) => void;
}

const createStyles = defineStyles(() => ({
  map: { flex: 1 },
  pin: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));

/** The pin stays in the centre while the map moves under it. */
function CenterPinMap({ camera, onCameraChange }: CenterPinMapProps): ReactElement {
  const styles = useStyles(createStyles);
  const { MapView } = useServices();
  return (
    <MapFrame role="group" aria-label="Map" style={styles.map}>
      {(size) => (
        <>
          <MapView
            size={size}
            camera={camera}
            ring={{ center: findNearestCity(camera.center).city, radiusKm: CITY_RADIUS_KM }}
            onCameraChange={onCameraChange}
            onPress={(center) => onCameraChange({ ...camera, center })}
          />
          <View style={styles.pin}>
            <PinMarker />
          </View>
          <ZoomButtons camera={camera} onCameraChange={onCameraChange} />
        </>
      )}
    </MapFrame>
  );
}

/** A full-screen map, where dragging does not compete with the scrolling of a form. */
export function PinEditor({ initialPosition, onConfirm, onClose }: PinEditorProps): ReactElement {
  const [camera, setCamera] = useState<MapCamera | null>(
    initialPosition && { center: initialPosition, zoom: STREET_ZOOM },
  );
  const [searchText, setSearchText] = useState('');

  function showCity({ lat, lng }: City): void {
    Keyboard.dismiss();
    setSearchText('');
    setCamera({ center: { lat, lng }, zoom: CITY_ZOOM });
  }

  return (
    <Modal
      aria-label="Place your pin"
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Screen>
          <TabHeader
            title="Place your pin"
            right={<IconButton icon="close" label="Close" variant="plain" onPress={onClose} />}
          >
            <SearchField
              placeholder="Find your city"
              value={searchText}
              onChangeText={setSearchText}
            />
          </TabHeader>
          {camera && searchText === '' ? (
            <>
              <Banner
                fullWidth
                tone="brand"
                icon="move-outline"
                message="Drag the map until the pin is on your shop."
              />
              <CenterPinMap camera={camera} onCameraChange={setCamera} />
              <BottomBar note={describePosition(camera.center)}>
                <Button label="Set pin here" onPress={() => onConfirm(camera.center)} />
              </BottomBar>
            </>
          ) : (
            <ScreenBody keyboardDismissMode="on-drag">
              <CityList searchText={searchText} onChoose={showCity} />
            </ScreenBody>
          )}
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}
