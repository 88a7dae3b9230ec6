import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  ScrollView,
  Text,
  TextInput,
  View,
} from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { FieldError } from '../../src/components/Field';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { Sheet } from '../../src/components/Sheet';
import { SheetProvider } from '../../src/context/SheetContext';
import { showToast } from '../../src/utils/toast';
import { findStretchedViews } from './support/findStretchedViews';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllMocks());

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

describe('layout', () => {
  test.each([
    { compact: true, expected: [] },
    { compact: false, expected: ['width: List'] },
  ])('a segmented control fills a row unless it is compact: $compact', ({ compact, expected }) => {
    render(
      <View style={{ flexDirection: 'row', alignItems: 'center' }}>
        <SegmentedControl options={[{ value: 'list', label: 'List' }]} compact={compact} />
      </View>,
    );
    expect(findStretchedViews(screen.toJSON())).toEqual(expected);
  });
});

describe('screen readers', () => {
  test('a toast is announced', () => {
    showToast('Not sent yet', { detail: 'Choose a category.' });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Not sent yet. Choose a category.',
    );
  });

  test('a field error is announced', () => {
    render(<FieldError message="Enter a price." />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a price.');
  });
});

describe('an open sheet', () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  // The library warns that its scroll view has no native handle, as none does under Jest.
  jest.spyOn(console, 'warn').mockReturnValue();
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

  function OrderScreen() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Text onPress={() => setIsOpen(true)}>Open</Text>
        <Sheet visible={isOpen} isDirty title="Quote a price" onClose={() => setIsOpen(false)} />
      </>
    );
  }

  beforeEach(async () => {
    render(
      <NavigationContainer ref={navigation}>
        <SheetProvider>
          <Stack.Navigator>
            <Stack.Screen name="Order" component={OrderScreen} />
            <Stack.Screen name="Chat" component={View} />
          </Stack.Navigator>
        </SheetProvider>
      </NavigationContainer>,
    );
    fireEvent.press(await screen.findByText('Open'));
    await screen.findByText('Quote a price');
  });

  test('hides the screen behind it from TalkBack', () => {
    const hiddenViews = screen.UNSAFE_getAllByProps({
      importantForAccessibility: 'no-hide-descendants',
    });
    expect(hiddenViews.some((view) => view.findAllByType(OrderScreen).length > 0)).toBe(true);
  });

  test('leaves a screen that opens above its own usable', async () => {
    act(() => navigation.navigate('Chat'));
    await finishAnimations();
    expect(screen.UNSAFE_getByType(Sheet).children).toHaveLength(0);
  });

  test('scrolls the focused field and its label to the top when the keyboard opens', async () => {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_content, onSuccess) => onSuccess(16, 300),
    });
    const [, notifyKeyboardShown] = jest.mocked(KeyboardEvents.addListener).mock.lastCall;
    notifyKeyboardShown();
    await finishAnimations();
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 248 });
  });

  if (Platform.OS === 'android') {
    test('asks before the back button discards typed text', () => {
      const [, pressBack] = addBackListener.mock.lastCall;
      act(() => void pressBack());
      expect(
        screen.getByText('Discard your changes?', { includeHiddenElements: true }),
      ).toBeOnTheScreen();
    });
  }
});
