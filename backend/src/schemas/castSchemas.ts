import { z } from 'zod';
import { PAIRING_CODE_LENGTH, type CastFrame, type CastHandshake } from '../rules/cast.ts';

const codeSchema = z.string().regex(new RegExp(`^\\d{${PAIRING_CODE_LENGTH}}$`));

export const castPairingSchema = z
  .object({ code: codeSchema, channelId: z.uuid(), expiresInS: z.int() })
  .meta({ id: 'CastPairing' });

export const claimPairingSchema = z.object({ code: codeSchema });

export const castChannelSchema = z.object({ channelId: z.uuid() }).meta({ id: 'CastChannel' });

export const castHandshakeSchema: z.ZodType<CastHandshake> = z.object({
  channelId: z.uuid(),
  role: z.enum(['phone', 'tv']),
});

const coordinateSchema = z.number().min(-10_000).max(10_000);
const lengthSchema = z.number().positive().max(10_000);
const vectorSchema = z.object({ x: coordinateSchema, y: coordinateSchema, z: coordinateSchema });
const offsetShape = { offsetX: coordinateSchema, offsetZ: coordinateSchema };
const nameSchema = z.string().max(200);
/** A TV fetches only model files of this server. */
const modelFileUrlSchema = z.string().regex(/^\/files\/versions\/[\da-f-]{36}\/(model|glass)\.glb$/);

/** Parsing drops undeclared properties, so nothing else of a project can reach a TV. */
export const castFrameSchema: z.ZodType<CastFrame> = z.object({
  house: z.object({
    name: nameSchema,
    modelFileUrl: modelFileUrlSchema,
    glassFileUrl: modelFileUrlSchema.nullable(),
    size: z.object({ footprintWidthM: lengthSchema, footprintDepthM: lengthSchema, heightM: lengthSchema }),
  }),
  stageName: nameSchema.nullable(),
  view: z.object({
    placement: z.object({ ...offsetShape, elevationM: coordinateSchema, headingDeg: z.number() }).nullable(),
    pool: z
      .object({
        ...offsetShape,
        lengthM: lengthSchema,
        widthM: lengthSchema,
        depthM: lengthSchema,
        rotationDeg: z.number(),
      })
      .nullable(),
    plot: z.object({ widthM: lengthSchema, depthM: lengthSchema, headingDeg: z.number() }).nullable(),
    sunDirection: vectorSchema,
    stageIndex: z.int().min(0).max(3),
    cutHeightM: coordinateSchema.nullable(),
    isIndoors: z.boolean(),
    camera: z.object({
      position: vectorSchema,
      forward: vectorSchema,
      up: vectorSchema,
      fovDeg: z.number().min(10).max(120),
    }),
  }),
});

export type CastPairing = z.infer<typeof castPairingSchema>;
export type CastChannel = z.infer<typeof castChannelSchema>;
