import '@i18n/i18n';

import {fireEvent, render, screen} from '@testing-library/react-native';

import {Text} from '../atoms/Text';
import {ErrorBoundary} from './ErrorBoundary';

function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw new Error('Injected render failure.');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  return Child;
}

it('replaces a child that throws with an error screen', () => {
  renderFailingChild();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders the child again on Retry', () => {
  renderFailingChild().mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
