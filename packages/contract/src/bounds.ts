import { z } from 'zod';

export const boundsSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .describe('West, south, east, north');
