import { NavigationContainer, useNavigation, type NavigationProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Footer } from './Footer';
import { OverlayHost } from './OverlayHost';
import { showToast } from './showToast';

type ParamList = { Form: undefined; List: undefined };

const Stack = createNativeStackNavigator<ParamList>();

function FormPage() {
  const navigation = useNavigation<NavigationProp<ParamList>>();
  return (
    <>
      <Button label="Add photo" onPress={jest.fn()} />
      <Footer bottomInset={0}>
        <Button label="Save" onPress={() => navigation.navigate('List')} />
      </Footer>
    </>
  );
}

function ListPage() {
  return null;
}

function renderPages({ hasSheet = false } = {}): void {
  render(
    <>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Form" component={FormPage} />
          <Stack.Screen name="List" component={ListPage} />
        </Stack.Navigator>
      </NavigationContainer>
      <BottomSheet
        isVisible={hasSheet}
        title="Reason"
        onClose={jest.fn()}
        footer={<Button label="Reject" onPress={jest.fn()} />}
      >
        {null}
      </BottomSheet>
      <OverlayHost />
    </>,
  );
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function setFooterHeight(buttonName: string, height: number): void {
  const button = screen.getByRole('button', { name: buttonName });
  fireEvent(button, 'layout', { nativeEvent: { layout: { height } } });
}

function showSavedToast(): void {
  act(() => showToast({ tone: 'success', message: 'Saved' }));
}

beforeEach(() => jest.useFakeTimers());

test('a toast stays above the footer', () => {
  renderPages();
  setFooterHeight('Save', 77);

  showSavedToast();

  expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: 77 });
});

test("a toast over a sheet stays above the sheet's footer", () => {
  renderPages({ hasSheet: true });
  setFooterHeight('Save', 77);
  setFooterHeight('Reject', 140);

  showSavedToast();

  expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: 140 });
});

test('a toast ignores the footer of the previous screen', () => {
  renderPages();
  setFooterHeight('Save', 77);
  showSavedToast();

  pressButton('Save');

  expect(screen.getByTestId('toast-area')).toHaveStyle({ bottom: 0 });
});

test('the next screen is covered during a double tap on a footer button', () => {
  renderPages();

  pressButton('Save');
  act(() => jest.advanceTimersByTime(300));

  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
});

test('the next screen takes touches after the double-tap interval', () => {
  renderPages();

  pressButton('Save');
  act(() => jest.advanceTimersByTime(350));

  expect(screen.queryByTestId('double-tap-guard')).toBeNull();
});

test('a button outside the footer can be pressed repeatedly', () => {
  renderPages();

  pressButton('Add photo');

  expect(screen.queryByTestId('double-tap-guard')).toBeNull();
});
