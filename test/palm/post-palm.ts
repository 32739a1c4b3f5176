import { palmResponseSchema, type PalmResponse } from '@/core/api/palm';

export function postPalm(url: string, photo: Uint8Array, hand = 'left'): Promise<Response> {
  const body = new FormData();
  body.append('hand', hand);
  body.append('photo', new Blob([new Uint8Array(photo)]), 'my-private-palm.jpg');
  return fetch(`${url}/palm`, { method: 'POST', body });
}

export async function readPalm(url: string, photo: Uint8Array, hand?: string): Promise<PalmResponse> {
  const response = await postPalm(url, photo, hand);
  if (!response.ok) throw new Error(await response.text());
  return palmResponseSchema.parse(await response.json());
}

/** All the English of an answer. */
export function wordsOf(answer: PalmResponse): string {
  if (!answer.handFound) return answer.reason;
  const { portrait, lines, fingers, thumb } = answer;
  return [portrait?.title, portrait?.text, ...lines.map(({ summary }) => summary), fingers, thumb].join('\n');
}
