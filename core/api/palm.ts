import * as z from 'zod/mini';

export const HANDS = ['left', 'right'] as const;
export type Hand = (typeof HANDS)[number];

export const LINE_NAMES = ['heart', 'head', 'life', 'fate'] as const;
export type LineName = (typeof LINE_NAMES)[number];

/** Why a photo shows no palm that can be read. */
export const NO_HAND_REASONS = ['no-hand', 'back-of-hand', 'closed-hand', 'too-far', 'too-soft'] as const;
export type NoHandReason = (typeof NO_HAND_REASONS)[number];

/** The longest edge, in pixels, of the photo that the app uploads and the server reads. */
export const PHOTO_EDGE = 1024;

export const handSchema = z.enum(HANDS);

/** A share of the upright photo's width or height, from its top left corner. */
const share = z.number().check(z.gte(0), z.lte(1));
const pointSchema = z.object({ x: share, y: share });

const lineSchema = z.object({
  name: z.enum(LINE_NAMES),
  clarity: z.enum(['clear', 'faint', 'unseen']),
  /** Empty when the line was not seen. */
  points: z.array(pointSchema),
  summary: z.string(),
  summaryNe: z.string(),
});

/** What was read from one palm. Each text is English, and has a Nepali twin whose name ends in `Ne`. */
export const palmAnalysisSchema = z.object({
  /** The hand in the photo, which need not be the one that the user chose. */
  hand: handSchema,
  /** MediaPipe's 21 points, in its order. One that is off the photo lies on its edge, with `inFrame` false. */
  landmarks: z.array(z.extend(pointSchema, { label: z.string(), inFrame: z.boolean() })),
  /** The hand's type and its most unusual traits. The first release saved readings without one. */
  portrait: z.optional(
    z.object({ title: z.string(), titleNe: z.string(), text: z.string(), textNe: z.string() }),
  ),
  lines: z.array(lineSchema),
  fingers: z.string(),
  fingersNe: z.string(),
  thumb: z.string(),
  thumbNe: z.string(),
});

/** The answer to `POST /palm`, whose multipart fields are `hand` and `photo`. */
export const palmResponseSchema = z.discriminatedUnion('handFound', [
  z.extend(palmAnalysisSchema, { handFound: z.literal(true), otherHand: z.boolean() }),
  z.object({ handFound: z.literal(false), reason: z.enum(NO_HAND_REASONS) }),
]);

export type PalmPoint = z.infer<typeof pointSchema>;
export type PalmLine = z.infer<typeof lineSchema>;
export type PalmAnalysis = z.infer<typeof palmAnalysisSchema>;
export type PalmResponse = z.infer<typeof palmResponseSchema>;
