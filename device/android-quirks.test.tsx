import { fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { FittedText } from '@/components/ui/FittedText';
import { photos } from './photos';

jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));
jest.replaceProperty(Platform, 'OS', 'android');

test('a photo that the camera hands over late is not swept away until it is forgotten', async () => {
  new Directory(Paths.cache, 'ImagePicker').create();
  const photo = new File(Paths.cache, 'ImagePicker', 'hand.jpg');
  photo.write('pixels');
  getPendingResultAsync.mockResolvedValue({ assets: [{ uri: photo.uri }] });
  await photos.recover();
  await photos.discardAll();
  expect(photo.exists).toBe(true);
  photos.forgetRecovered();
  await photos.discardAll();
  expect(photo.exists).toBe(false);
});

test('a file is saved to the chosen folder, and backing out is no error', async () => {
  const { sharing } = jest.requireActual('./sharing');
  const write = jest.fn();
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' })
    .mockResolvedValueOnce({ createFile: () => ({ write }) });
  const file = { name: 'backup.json', mimeType: 'application/json', content: '{}' };
  expect([await sharing.saveToFolder(file), await sharing.saveToFolder(file)]).toEqual([false, true]);
  expect(write.mock.calls).toEqual([['{}']]);
});

test('text is shrunk only once it has wrapped', () => {
  render(<FittedText>Reminders</FittedText>);
  const shrinksAfter = (lines) => {
    fireEvent(screen.getByText('Reminders'), 'textLayout', { nativeEvent: { lines } });
    return screen.getByText('Reminders').props.adjustsFontSizeToFit;
  };
  expect([shrinksAfter([{}]), shrinksAfter([{}, {}])]).toEqual([undefined, true]);
});
