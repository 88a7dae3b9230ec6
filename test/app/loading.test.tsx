import { beforeEach, expect, jest, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { PagedList } from '../../src/components/PagedList';
import { ToastHost } from '../../src/components/ToastHost';
import { QueryProvider } from '../../src/context/QueryProvider';
import { ServicesContext } from '../../src/context/ServicesContext';
import { useAction } from '../../src/hooks/useAction';
import { usePagedList } from '../../src/hooks/usePagedList';
import { useResource } from '../../src/hooks/useResource';
import { ApiError } from '../../src/services/api/http';
import { createNetworkService } from '../../src/services/network/networkService';
import { createEmitter } from '../../src/utils/emitter';

const OUTAGE = new ApiError(503, { code: 'unavailable', message: 'Turpai is unavailable.' });

const foreground = createEmitter<boolean>();
const services = {
  network: createNetworkService(async () => true, {
    isForeground: () => true,
    onForegroundChange: foreground.subscribe,
    onConnectivityChange: createEmitter().subscribe,
  }),
};

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <NavigationContainer>{children}</NavigationContainer>
        <ToastHost />
      </QueryProvider>
    </ServicesContext>
  );
}

function List({ loadPage }) {
  const list = usePagedList(['orders'], loadPage);
  return (
    <PagedList list={list} renderItem={({ id }) => <Text>{id}</Text>} empty={<Text>Empty</Text>} />
  );
}

function buildPage(ids: string[], nextCursor: string | null = null) {
  return { items: ids.map((id) => ({ id })), nextCursor };
}

function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => void jest.useFakeTimers());

test('a failed list offers Retry instead of looking empty', async () => {
  const loadPage = jest.fn(async () => buildPage(['Kurta'])).mockRejectedValueOnce(OUTAGE);
  render(<List loadPage={loadPage} />, { wrapper: Providers });
  await screen.findByText(OUTAGE.message);
  expect(screen.queryByText('Empty')).toBeNull();
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByText('Kurta')).toBeOnTheScreen();
});

test('a failed next page is retried from the same cursor', async () => {
  const loadPage = jest
    .fn(async () => buildPage(['Frock']))
    .mockResolvedValueOnce(buildPage(['Kurta'], 'page-2'))
    .mockRejectedValueOnce(OUTAGE);
  render(<List loadPage={loadPage} />, { wrapper: Providers });
  fireEvent.press(await screen.findByText('Retry'));
  await screen.findByText('Frock');
  expect(loadPage.mock.calls).toEqual([[undefined], ['page-2'], ['page-2']]);
});

test('an item that arrives on two pages is listed once', async () => {
  const loadPage = async (cursor) =>
    cursor ? buildPage(['Kurta', 'Frock']) : buildPage(['Kurta'], 'page-2');
  render(<List loadPage={loadPage} />, { wrapper: Providers });
  await screen.findByText('Frock');
  expect(screen.getAllByText('Kurta')).toHaveLength(1);
});

test('a failed refresh keeps the data and shows the reason', async () => {
  const load = jest.fn().mockResolvedValueOnce('Cutting').mockRejectedValue(OUTAGE);
  const { result } = renderHook(() => useResource(['orders'], load), { wrapper: Providers });
  await advanceTime();
  await act(() => result.current.refresh());
  expect(await screen.findByText(OUTAGE.message)).toBeOnTheScreen();
  expect(result.current.data).toBe('Cutting');
});

test('stale data reloads on return to the foreground', async () => {
  const load = jest.fn().mockResolvedValueOnce('Cutting').mockResolvedValue('Stitching');
  const { result } = renderHook(() => useResource(['orders'], load), { wrapper: Providers });
  await advanceTime();
  // No timer runs in the background.
  jest.setSystemTime(Date.now() + 60_000);
  act(() => foreground.emit(true));
  await advanceTime();
  expect(result.current.data).toBe('Stitching');
});

test('a double tap runs an action once', async () => {
  const perform = jest.fn(async () => undefined);
  const { result } = renderHook(() => useAction(perform), { wrapper: Providers });
  act(() => {
    result.current.run();
    result.current.run();
  });
  await advanceTime();
  expect(perform).toHaveBeenCalledTimes(1);
});

test('the app can start again after a rendering error', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const Content = jest.fn(() => {
    throw new Error('Rendering failed.');
  });
  render(<Content />, { wrapper: ErrorBoundary });
  Content.mockImplementation(() => <Text>Discover</Text>);
  fireEvent.press(screen.getByText('Start again'));
  expect(screen.getByText('Discover')).toBeOnTheScreen();
});
