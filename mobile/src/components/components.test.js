import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { BackHandler } from 'react-native';

import { ServicesContext } from '../contexts/ServicesContext';
import { createI18n } from '../services/i18n';
import { AppErrorBoundary } from './AppErrorBoundary';
import { Button } from './Button';
import { ChipGroup } from './ChipGroup';
import { CodeField } from './CodeField';
import { CountBadge } from './CountBadge';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { Text } from './Text';
import { TextField } from './TextField';
import { ToastProvider, useToast } from './ToastProvider';

async function renderComponent(element) {
  render(
    <I18nextProvider i18n={await createI18n()}>
      <ServicesContext value={{}}>
        <SheetProvider>{element}</SheetProvider>
      </ServicesContext>
    </I18nextProvider>
  );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['123 456', '123456'],
  ['१२३४५६', '123456'],
  ['Valid for 10 minutes: 123456 is your code', '123456'],
  ['12a', '12'],
])('CodeField reads %j as %j', async (typedText, expectedCode) => {
  const handleChangeText = jest.fn();
  await renderComponent(<CodeField label="Code" value="" onChangeText={handleChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Code'), typedText);

  expect(handleChangeText).toHaveBeenCalledWith(expectedCode);
});

test('CodeField replaces a wrong code with a pasted one', async () => {
  const handleComplete = jest.fn();
  await renderComponent(
    <CodeField label="Code" value="000000" onChangeText={jest.fn()} onComplete={handleComplete} />
  );

  fireEvent.changeText(screen.getByLabelText('Code'), '000000123456');

  expect(handleComplete).toHaveBeenCalledWith('123456');
});

test('TextField keeps text over the limit and names the limit', async () => {
  await renderComponent(<TextField label="Name" value="Padmavati" maxLength={5} />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Padmavati');
  expect(
    screen.getByRole('alert', { name: 'Keep this to 5 characters or fewer.' })
  ).toBeOnTheScreen();
});

test('ChipGroup disables unselected options at maxCount', async () => {
  const options = [
    { value: 'yoga', label: 'Yoga' },
    { value: 'seva', label: 'Seva' },
  ];

  await renderComponent(<ChipGroup options={options} value={['yoga']} isMultiple maxCount={1} />);

  expect(screen.getByRole('checkbox', { name: 'Yoga' })).toBeEnabled();
  expect(screen.getByRole('checkbox', { name: 'Seva' })).toBeDisabled();
});

test('Button is disabled while it is loading', async () => {
  await renderComponent(<Button label="Save" isLoading />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('CountBadge caps the count at 99+', async () => {
  await renderComponent(<CountBadge count={100} />);

  expect(screen.getByText('99+')).toBeOnTheScreen();
});

test('a repeated toast shows once', async () => {
  function SaveButton() {
    const { showToast } = useToast();
    return <Button label="Save" onPress={() => showToast('Saved')} />;
  }
  await renderComponent(
    <ToastProvider>
      <SaveButton />
    </ToastProvider>
  );

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));

  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('opening a Sheet dismisses the toast', async () => {
  function Actions() {
    const { showToast } = useToast();
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Save" onPress={() => showToast('Saved')} />
        <Button label="Filter" onPress={() => setIsOpen(true)} />
        <Sheet title="Filters" isOpen={isOpen} onClose={() => setIsOpen(false)} />
      </>
    );
  }
  await renderComponent(
    <ToastProvider>
      <Actions />
    </ToastProvider>
  );
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  fireEvent.press(screen.getByRole('button', { name: 'Filter' }));

  expect(screen.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
});

test('the Android back button closes a Sheet', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  function FilterSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return <Sheet title="Filters" isOpen={isOpen} onClose={() => setIsOpen(false)} />;
  }
  await renderComponent(<FilterSheet />);
  expect(screen.getByText('Filters')).toBeOnTheScreen();

  const [, handleBackPress] = addListener.mock.lastCall;
  act(() => void handleBackPress());

  expect(screen.queryByText('Filters')).toBeNull();
});

test('a Sheet hides its screen from screen readers until it closes', async () => {
  function FilteredScreen() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <>
        <Text>Results</Text>
        <Sheet title="Filters" isOpen={isOpen} onClose={() => setIsOpen(false)} />
      </>
    );
  }
  await renderComponent(<FilteredScreen />);
  expect(screen.queryByText('Results')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Results')).toBeOnTheScreen();
});

test('AppErrorBoundary renders the app again after a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getTitle = jest.fn(() => {
    throw new Error('render failed');
  });
  const Title = () => <Text>{getTitle()}</Text>;
  await renderComponent(
    <AppErrorBoundary>
      <Title />
    </AppErrorBoundary>
  );

  getTitle.mockReturnValue('Discover');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Discover')).toBeOnTheScreen();
});
