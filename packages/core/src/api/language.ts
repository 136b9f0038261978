import { z } from 'zod';

/** `code` is the engine's own, such as `eng` or `en`. */
export const languageSchema = z.object({ code: z.string().max(40), name: z.string() });
export type Language = z.infer<typeof languageSchema>;
