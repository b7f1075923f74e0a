import { act, render, screen, userEvent } from '@testing-library/react-native';
import SearchForm from '@/archive/components/SearchForm';
import { useNetwork } from '@/store/network';

const BLANK = { year: null, month: null, meetingName: '', house: null, session: '' };

function renderForm(form) {
  const onSearch = jest.fn();
  render(<SearchForm form={{ ...BLANK, ...form }} onChange={() => {}} onSearch={onSearch} />);
  return onSearch;
}

it('searches May 1947 from the 20th, and not while offline', async () => {
  const onSearch = renderForm({ year: 1947, month: 5 });
  expect(screen.getByRole('button', { name: 'Month: May' })).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Search' }));
  expect(onSearch).toHaveBeenCalledWith({ frontMatter: true, from: '1947-05-20', until: '1947-05-31' });

  act(() => useNetwork.setState({ isOnline: false }));
  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
  expect(screen.getByText(/Search needs a connection/)).toBeOnTheScreen();
  act(() => useNetwork.setState({ isOnline: true }));
});

it("blocks a date before the first sitting, from the keyboard's search key too", async () => {
  const onSearch = renderForm({ year: 1947, month: 4 });
  expect(screen.getByText(/first met on 20 May 1947/)).toBeOnTheScreen();
  await userEvent.type(screen.getByTestId('archive-name'), '本', { submitEditing: true });
  expect(onSearch).not.toHaveBeenCalled();
});
