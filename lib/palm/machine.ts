import { assertEvent, assign, fromCallback, fromPromise, setup, type EventObject } from 'xstate';
import { palmAnalysisSchema, PHOTO_EDGE, type Hand, type PalmAnalysis } from '@/core/api/palm';
import { whileConnected } from '@/lib/query/connection';
import type { Photo, PhotoSource, PickedPhoto } from '@/lib/services/photos';
import type { Services } from '@/lib/services/services';
import { canRetry, failureOf, type Failure } from './failure';
import type { History } from './history';

export interface PalmContext {
  hand: Hand;
  photo?: Photo;
  /** The share of the photo that has been sent. */
  sent: number;
  analysis?: PalmAnalysis;
  failure?: Failure;
}

export type PalmEvent =
  | { type: 'agree' | 'back' | 'retry' | 'save' | 'discard' | 'retake' }
  | { type: 'choose'; hand: Hand }
  | { type: 'pick'; source: PhotoSource }
  | { type: 'progress'; sent: number }
  | { type: 'read'; analysis: PalmAnalysis }
  | { type: 'failed'; failure: Failure };

/** Removes temporary photos, once a save that needs one is over. What fails to go now goes next time. */
export function discardPhotos({ photos }: Services, history: History): void {
  history
    .settled()
    .then(photos.discardAll)
    .catch(() => undefined);
}

export function createPalmMachine(services: Services, history: History, onSaved: () => void) {
  const { api, photos } = services;

  return setup({
    types: { context: {} as PalmContext, events: {} as PalmEvent },
    actions: {
      discardPhotos: () => discardPhotos(services, history),
      forget: assign({ photo: undefined, analysis: undefined, failure: undefined }),
    },
    guards: { canRetry: ({ context }) => canRetry(context.failure) },
    actors: {
      pick: fromPromise<PickedPhoto, PhotoSource>(async ({ input, signal }) => {
        const picked = await photos.pick(input, PHOTO_EDGE);
        if (signal.aborted) discardPhotos(services, history);
        return picked;
      }),

      upload: fromCallback<EventObject, { photo: Photo; hand: Hand }>(({ input, sendBack }) => {
        const report: (event: PalmEvent) => void = sendBack;
        const request = new AbortController();
        const onProgress = (sent: number) => report({ type: 'progress', sent });
        whileConnected(services, (signal) => api.readPalm(input, { signal, onProgress }), request.signal)
          .then((answer) =>
            report(
              answer.handFound
                ? { type: 'read', analysis: palmAnalysisSchema.parse(answer) }
                : { type: 'failed', failure: answer.reason },
            ),
          )
          .catch(async (error: unknown) =>
            report({ type: 'failed', failure: await failureOf(error, services) }),
          );
        return () => request.abort();
      }),

      save: fromPromise<void, PalmContext>(({ input }) => history.save(input.analysis!, input.photo!)),
    },
  }).createMachine({
    id: 'palm',
    context: { hand: 'right', sent: 0 },
    initial: 'consent',
    states: {
      consent: {
        entry: ['discardPhotos', 'forget'],
        on: { agree: 'capture' },
      },

      capture: {
        entry: ['discardPhotos', 'forget'],
        initial: 'ready',
        on: {
          choose: { actions: assign({ hand: ({ event }) => event.hand }) },
          pick: '.picking',
          back: 'consent',
        },
        states: {
          ready: {},
          cameraDenied: {},
          unreadable: {},
          picking: {
            on: { pick: {} },
            invoke: {
              src: 'pick',
              input({ event }) {
                assertEvent(event, 'pick');
                return event.source;
              },
              onDone: [
                { guard: ({ event }) => event.output.kind === 'cancelled', target: 'ready' },
                { guard: ({ event }) => event.output.kind === 'camera-denied', target: 'cameraDenied' },
                {
                  target: '#palm.upload',
                  actions: assign(({ event: { output } }) =>
                    output.kind === 'picked' ? { photo: output.photo } : {},
                  ),
                },
              ],
              onError: 'unreadable',
            },
          },
        },
      },

      upload: {
        entry: assign({ sent: 0, failure: undefined }),
        invoke: { src: 'upload', input: ({ context }) => ({ photo: context.photo!, hand: context.hand }) },
        on: {
          progress: { actions: assign({ sent: ({ event }) => event.sent }) },
          read: { target: 'result', actions: assign({ analysis: ({ event }) => event.analysis }) },
          failed: { target: 'failure', actions: assign({ failure: ({ event }) => event.failure }) },
          back: 'capture',
        },
      },

      result: {
        initial: 'shown',
        on: { save: '.saving', discard: 'consent', retake: 'capture' },
        states: {
          shown: {},
          notSaved: {},
          saving: {
            on: { save: {}, discard: {}, retake: {} },
            invoke: {
              src: 'save',
              input: ({ context }) => context,
              onDone: { target: '#palm.consent', actions: onSaved },
              onError: 'notSaved',
            },
          },
        },
      },

      failure: {
        entry({ context }) {
          if (!canRetry(context.failure)) discardPhotos(services, history);
        },
        on: { retry: { guard: 'canRetry', target: 'upload' }, back: 'capture' },
      },
    },
  });
}
