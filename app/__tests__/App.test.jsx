import { render, screen } from '@testing-library/react-native';
import App from '../App';

// react-query's clean-up timers would keep Jest from exiting.
jest.useFakeTimers();

// The browser tests run on twins. This loads every screen over React Native itself and the real libraries.
test('a fresh install starts at sign-in', async () => {
  render(<App />);

  expect(
    await screen.findByText('+255', {}, { timeout: 30000 }),
  ).toBeOnTheScreen();
});
