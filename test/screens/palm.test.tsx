import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import sample from '../fixtures/stored/palm-reading-v1.json';
import { palmReading } from '../stand-ins/replies';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';

async function openCapture(state = 'online') {
  const services = createStandIns();
  services.api.state = state;
  services.network.setOnline(true);
  await openApp('/tools', services);
  await press('Palm Reader');
  await press('Agree and continue');
  return services;
}

const kept = ({ storage, files, photos }) => ({
  records: [...storage.items.keys()].filter((key) => key.startsWith('palm')).length,
  photos: files.items.size,
  temporary: photos.temporary.size,
});
const NOTHING = { records: 0, photos: 0, temporary: 0 };
const ONE_SAVED = { records: 1, photos: 1, temporary: 0 };

function withSample(options = {}) {
  const services = createStandIns(options);
  services.storage.items.set(`palm.${sample.id}`, JSON.stringify(sample));
  services.files.items.set(sample.photoUri, 'A photo');
  return services;
}

async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  act(() => [1, 2].forEach(() => fireEvent.press(button)));
  await settle();
}

test('with the camera denied, the gallery still gives a reading', async () => {
  const { photos, system } = await openCapture();
  photos.cameraAllowed = false;
  await press('Camera');
  expect(screen.getByText(/still pick a photo from the gallery/)).toBeTruthy();
  await press('Open settings');
  expect(system.openSettings).toHaveBeenCalled();
  await press('Gallery');
  expect(screen.getByText('The heart line is clear.')).toBeTruthy();
});

test('double taps send one photo and save one reading, which opens offline after a restart', async () => {
  const services = await openCapture();
  await press('Left hand', 'radio');
  await pressTwice('Camera');
  await pressTwice('Save');
  expect(services.api.calls.filter((call) => call.startsWith('palm'))).toEqual(['palm left']);
  expect(kept(services)).toEqual(ONE_SAVED);

  screen.unmount();
  services.api.state = 'unreachable';
  services.network.setOnline(false);
  await openApp('/palm', services);
  expect(screen.getByText('Palm reading needs internet.')).toBeTruthy();
  await press(/^Left hand/);
  expect(screen.getByText('The fingers are long.')).toBeTruthy();

  await press('Delete');
  await press('Delete reading');
  expect(screen).toHavePathname('/palm');
  expect(kept(services)).toEqual(NOTHING);
});

test('the other hand is read, and the screen says so', async () => {
  const { api } = await openCapture();
  api.palm = { ...palmReading('left'), otherHand: true };
  await press('Camera');
  expect(screen.getByText(/You chose the right hand, but this looks like a left hand/)).toBeTruthy();
});

test.each([
  ['back-of-hand', /back of a hand/],
  ['closed-hand', /fingers look curled/],
])('%s is explained under the no-hand message, and leaves nothing', async (reason, words) => {
  const services = await openCapture();
  services.api.palm = { handFound: false, reason };
  await press('Camera');
  expect(screen.getByText('No hand found, retake in good light.')).toBeTruthy();
  expect(screen.getByText(words)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  expect(kept(services)).toEqual(NOTHING);
});

test.each([
  ['too-soft', /tap your palm on the screen to focus/],
  ['too-far', /Bring it closer/],
])('a photo that is %s gets advice, and Retake leads to the camera', async (reason, advice) => {
  const { api } = await openCapture();
  api.palm = { handFound: false, reason };
  await press('Camera');
  expect(screen.getByText(advice)).toBeTruthy();
  await press('Retake');
  expect(screen.getByRole('button', { name: 'Camera' })).toBeTruthy();
});

test('a reading with a faint main line offers a retake, which drops its photo', async () => {
  const services = await openCapture();
  services.api.palm = palmReading('right');
  services.api.palm.lines[2].clarity = 'faint';
  await press('Camera');
  await press('Retake');
  expect(screen.getByRole('button', { name: 'Camera' })).toBeTruthy();
  expect(kept(services)).toEqual(NOTHING);
});

test.each([
  ['unreachable', 'The server could not be reached.'],
  ['cut-off', 'The server gave no reading.'],
  ['timeout', 'The reading took too long.'],
  ['refused', 'The server is busy.'],
  ['garbled', 'The server gave no reading.'],
])('a call that ends as %s says so, and Retry sends the same photo', async (state, message) => {
  const { api, photos } = await openCapture(state);
  await press('Camera');
  expect(screen.getByText(message)).toBeTruthy();
  api.state = 'online';
  await press('Retry');
  expect(screen.getByText('The thumb opens wide.')).toBeTruthy();
  expect([...photos.temporary]).toEqual(['file:///cache/photo-1.jpg']);
});

test.each([
  ['Cancel', () => press('Cancel')],
  ['leaving the screen', () => press('Home', 'tab')],
])('%s stops an upload and leaves nothing', async (_, stop) => {
  const services = await openCapture('waiting');
  const upload = jest.spyOn(services.api, 'readPalm');
  await press('Camera');
  expect(screen.getByRole('progressbar', { value: { now: 50 } })).toBeTruthy();
  await stop();
  expect(upload.mock.calls[0][1].signal.aborted).toBe(true);
  expect(screen.queryByText('The server gave no reading.')).toBeNull();
  expect(kept(services)).toEqual(NOTHING);
});

test.each(['storage', 'files'])(
  'a save that fails in %s keeps the reading on screen, to save again',
  async (part) => {
    const services = await openCapture();
    await press('Camera');
    services[part].failing.writes = true;
    await press('Save');
    expect(screen.getByText(/The reading could not be saved/)).toBeTruthy();
    expect(kept(services)).toEqual({ ...NOTHING, temporary: 1 });
    services[part].failing.writes = false;
    await press('Save');
    expect(kept(services)).toEqual(ONE_SAVED);
  },
);

test('deleting all local data removes readings and their photos', async () => {
  const services = await openApp('/settings', withSample());
  services.photos.temporary.add('file:///cache/left-by-a-crash.jpg');
  await press(/^Delete all local data/);
  await press('Delete everything');
  expect(kept(services)).toEqual(NOTHING);
});

test('a delete that fails says so and keeps the reading', async () => {
  const services = await openApp(`/palm/${sample.id}`, withSample());
  services.files.failing.writes = true;
  await press('Delete');
  await press('Delete reading');
  expect(screen.getByText(/could not be deleted/)).toBeTruthy();
  expect(kept(services)).toEqual(ONE_SAVED);
});

test('a damaged record is kept until deleted and hides no other; a photo without a record goes', async () => {
  const services = withSample();
  services.storage.items.set('palm.damaged', '{"version":1,');
  services.files.items.set('palm-damaged.jpg', 'A photo').set('palm-stray.jpg', 'A photo');
  await openApp('/palm', services);
  expect(screen.getByRole('button', { name: /^Left hand/ })).toBeTruthy();
  expect([...services.files.items.keys()]).toEqual([sample.photoUri, 'palm-damaged.jpg']);
  await press('Delete');
  expect(kept(services)).toEqual(ONE_SAVED);
});

test('a link opens a reading of the first release whole, in Nepali, even if its photo is lost', async () => {
  const services = withSample({ language: 'ne' });
  services.files.items.clear();
  await openApp(`/palm/${sample.id}`, services);
  const texts = [...sample.lines.map(({ summaryNe }) => summaryNe), sample.fingersNe, sample.thumbNe];
  for (const paragraph of texts.join('\n').split('\n')) expect(screen.getByText(paragraph)).toBeTruthy();
});

test('a link to no reading says so, and leads to the reader', async () => {
  await openApp('/palm/nonsense');
  expect(screen.getByText('This reading is not on this device.')).toBeTruthy();
  await press('Palm Reader');
  expect(screen).toHavePathname('/palm');
});

test.each([
  ['Save reading', ONE_SAVED],
  ['Leave without saving', NOTHING],
])("the phone's own Back offers to save a reading, and leaves after %s", async (choice, left) => {
  const services = await openCapture();
  await press('Gallery');
  act(() => router.back());
  await settle();
  await press(choice);
  expect(screen).toHavePathname('/tools');
  expect(kept(services)).toEqual(left);
});

test('a save that fails on the way out keeps the reading on screen', async () => {
  const services = await openCapture();
  await press('Gallery');
  services.files.failing.writes = true;
  await press('Home', 'tab');
  await press('Save reading');
  expect(screen).toHavePathname('/palm');
  expect(screen.getByText(/The reading could not be saved/)).toBeTruthy();
});

test('a photo left by a run that was killed goes at the next start', async () => {
  const services = createStandIns();
  services.photos.temporary.add('file:///cache/left.jpg');
  await openApp('/', services);
  expect(kept(services)).toEqual(NOTHING);
});
