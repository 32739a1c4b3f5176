import { useImperativeHandle } from 'react';

/** Its "PNG" is the picture's lines of text, so a test can read what was shared. */
function Canvas({ picture, ref }) {
  useImperativeHandle(ref, () => ({ toPng: async () => picture.lines.map(({ text }) => text) }));
  return null;
}

export const createPicturesStandIn = () => ({ Canvas, share: jest.fn(async () => 'shared') });
