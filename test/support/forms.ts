import { fireEvent, screen } from 'expo-router/testing-library';
import { press, settle } from './open-app';

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Opens a field's sheet, types in it and closes it. */
export async function pick(field, label, text) {
  await press(field);
  await type(label, text);
  await press('Done');
}

export const pickDate = (field, text) => pick(field, 'Type or paste a date', text);
