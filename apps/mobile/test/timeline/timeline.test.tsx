import { act, render, screen, userEvent } from '@testing-library/react-native';
import App from '@/App';
import { followKeyword, savedFollows, unfollow } from '@/store/follows';

jest.mock('@/theme/useAppFonts', () => ({ useAppFonts: () => true }));
jest.mock('expo-linking', () => ({ createURL: () => 'parliament-minutes://' }));

const SLOW = { timeout: 30_000 };

it('goes from the empty state to highlighted cards, and back when the filtered keyword is deleted', async () => {
  render(<App />);
  expect(await screen.findByText('Follow a speaker or keyword to start', {}, SLOW)).toBeOnTheScreen();

  await act(() => followKeyword('消費税'));
  expect((await screen.findAllByTestId('hit', {}, SLOW))[0]).toHaveTextContent('消費税');

  await userEvent.press(screen.getByTestId('chip-消費税'));
  await act(() => unfollow(savedFollows.store.getState().keywords[0].id));
  expect(await screen.findByRole('button', { name: 'Add keyword' }, SLOW)).toBeOnTheScreen();
});
