import { fireEvent, screen } from 'expo-router/testing-library';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';

const field = () => screen.getByLabelText('Type or paste a date');
const result = () => screen.queryByTestId('converted');
const direction = (name) => screen.getByRole('radio', { name });

function typeKeys(keys, afterEachKey = () => {}) {
  for (const key of keys) {
    fireEvent.changeText(field(), field().props.value + key);
    afterEachKey();
  }
}

test.each([
  ['2082-01-01', /14 April 2025/, /1 Baisakh 2082Monday2082-01-01/],
  ['2015/05/12', /28 August 1958/, /12 Bhadra 2015Thursday2015-05-12/],
])('the result of typing %s converts back', async (text, there, back) => {
  await openApp('/converter');
  typeKeys(text);
  expect(result()).toHaveTextContent(there);
  await press('AD to BS', 'radio');
  expect(result()).toHaveTextContent(back);
  await press('BS to AD', 'radio');
  expect(result()).toHaveTextContent(there);
});

test('a date that exists only in the other era is read again on turning', async () => {
  await openApp('/converter');
  typeKeys('1958-08-28');
  expect(screen.getByRole('alert')).toHaveTextContent(/not available/);
  await press('AD to BS', 'radio');
  expect(result()).toHaveTextContent(/12 Bhadra 2015/);
});

test.each(['2082-01-07 Aditbar', 'Aditbar 7 Baisakh 2082', '२०८२/०१/०७ आइतबार'])(
  'typing %s shows no error and keeps the direction',
  async (text) => {
    await openApp('/converter');
    typeKeys(text, () => {
      expect(screen.queryByRole('alert')).toBeNull();
      expect(direction('BS to AD')).toBeChecked();
    });
    expect(result()).toHaveTextContent(/20 April 2025Sunday/);
  },
);

test('a last word names the era after a pause, until it grows into another word', async () => {
  await openApp('/converter');
  typeKeys('2015-05-15 Ad');
  await settle(1000);
  expect(result()).toHaveTextContent(/2072-02-01/);
  typeKeys('itbar');
  await settle(1000);
  expect(result()).toHaveTextContent(/31 August 1958Sunday/);
});

test('half a date has no result, and is an error once the field is left', async () => {
  await openApp('/converter');
  typeKeys('2082-');
  await settle(5000);
  expect(result()).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
  fireEvent(field(), 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
});

test('a day’s date arrives in the user’s numerals', async () => {
  await openApp('/converter?date=2083-10-01', createStandIns({ language: 'ne' }));
  expect(screen.getByDisplayValue('२०८३-१०-०१')).toBeTruthy();
  expect(result()).toHaveTextContent(/१५ जनवरी २०२७/);
});
