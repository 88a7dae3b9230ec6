import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { Accuracy } from 'expo-location';
import nativeModule from 'expo-location/build/ExpoLocation';
import { Text } from 'react-native';
import NativeMap, { Circle, Marker } from 'react-native-maps';
import { deviceLocationPlatform } from '../../../src/services/location/deviceLocationPlatform';
import { createLocationService } from '../../../src/services/location/locationService';
import { StreetMap } from '../../../src/services/map/StreetMap';

// Both libraries' own JavaScript runs. Only their native modules are replaced.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const POSITION = { lat: 31.558, lng: 74.35071 };
const COORDINATE = { latitude: POSITION.lat, longitude: POSITION.lng };

describe('the location service on expo-location', () => {
  const location = createLocationService(deviceLocationPlatform);

  beforeEach(() => {
    Object.assign(nativeModule, {
      requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
      getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
      getCurrentPositionAsync: jest.fn(async () => ({ coords: COORDINATE })),
      enableNetworkProviderAsync: jest.fn(async () => undefined),
      getLastKnownPositionAsync: jest.fn(async () => null),
    });
  });

  test('a search returns the current position', async () => {
    expect(await location.findPosition('search')).toEqual({ status: 'found', position: POSITION });
  });

  test('a denied permission reads no position', async () => {
    nativeModule.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await location.findPosition('search')).toEqual({ status: 'denied' });
    expect(nativeModule.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('a refresh shows no system prompt', async () => {
    await location.findPosition('refresh');
    expect(nativeModule.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(nativeModule.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    });
  });

  test('the time spent switching location on does not count against the timeout', async () => {
    jest.useFakeTimers();
    const answerPrompt = () => new Promise((resolve) => setTimeout(resolve, 20_000));
    nativeModule.enableNetworkProviderAsync.mockImplementation(answerPrompt);
    nativeModule.getCurrentPositionAsync.mockImplementation(async (options) => {
      if (options.mayShowUserSettingsDialog) await answerPrompt();
      return { coords: COORDINATE };
    });
    const result = location.findPosition('search');
    await jest.advanceTimersByTimeAsync(20_000);
    jest.useRealTimers();
    expect(await result).toEqual({ status: 'found', position: POSITION });
  });

  test('with location switched off, a shop pin accepts only a recent position', async () => {
    nativeModule.getCurrentPositionAsync.mockRejectedValue(
      new Error('Location services are disabled'),
    );
    expect(await location.findPosition('shopPin')).toEqual({ status: 'unavailable' });
    expect(nativeModule.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
  });
});

describe('StreetMap on react-native-maps', () => {
  const size = { width: 256, height: 512 };
  const camera = { center: POSITION, zoom: 12 };
  const animateToRegion = jest.spyOn(NativeMap.prototype, 'animateToRegion').mockReturnValue();

  const createMap = (props = {}) => <StreetMap size={size} camera={camera} {...props} />;

  function sendNativeEvent(handlerName, nativeEvent = {}) {
    act(() => screen.root.props[handlerName]({ nativeEvent }));
  }

  function renderReadyMap(props = {}) {
    render(createMap(props));
    sendNativeEvent('onMapReady');
  }

  beforeEach(() => void animateToRegion.mockClear());

  test('a 256-point map at zoom 12 spans one tile of longitude', () => {
    renderReadyMap();
    expect(screen.root.props.initialRegion).toMatchObject({
      ...COORDINATE,
      longitudeDelta: expect.closeTo(360 / 2 ** 12, 6),
    });
  });

  test('an interactive map omits lite mode, whose presence disables dark tiles on Android', () => {
    renderReadyMap({ onCameraChange: jest.fn() });
    expect(screen.root.props.liteMode).toBeUndefined();
  });

  test('the radius of the ring is given in metres', () => {
    renderReadyMap({ ring: { center: POSITION, radiusKm: 5 } });
    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      center: COORDINATE,
      radius: 5000,
    });
  });

  test('a gesture is reported as a camera, which is not sent back to the map', () => {
    const onCameraChange = jest.fn();
    renderReadyMap({ onCameraChange });
    const region = {
      latitude: 31.6,
      longitude: 74.4,
      latitudeDelta: 0.07,
      longitudeDelta: 360 / 2 ** 13,
    };
    sendNativeEvent('onRegionChangeComplete', { region });
    const [reportedCamera] = onCameraChange.mock.lastCall;
    screen.rerender(createMap({ onCameraChange, camera: reportedCamera }));

    expect(reportedCamera).toEqual({ center: { lat: 31.6, lng: 74.4 }, zoom: 13 });
    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('a camera that is set before the map is ready is applied once it is', () => {
    render(createMap());
    screen.rerender(createMap({ camera: { center: { lat: 24.86, lng: 67.01 }, zoom: 12 } }));
    expect(animateToRegion).not.toHaveBeenCalled();

    sendNativeEvent('onMapReady');
    expect(animateToRegion.mock.calls).toMatchObject([
      [{ latitude: 24.86, longitude: 67.01 }, 250],
    ]);
  });

  test('a marker press reaches the marker and not the map', () => {
    const onPress = jest.fn();
    const button = { label: 'Neel Tailors', onPress: jest.fn() };
    renderReadyMap({
      onPress,
      markers: [{ key: 'neel', position: POSITION, view: <Text>1</Text>, button }],
    });
    const nativeEvent = { action: 'marker-press', coordinate: COORDINATE };

    screen.UNSAFE_getByType(Marker).props.onPress({ nativeEvent });
    sendNativeEvent('onPress', nativeEvent);

    expect(button.onPress).toHaveBeenCalledTimes(1);
    expect(onPress).not.toHaveBeenCalled();
  });

  test('a map press reports its position', () => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });
    sendNativeEvent('onPress', { coordinate: COORDINATE });
    expect(onPress).toHaveBeenCalledWith(POSITION);
  });
});
