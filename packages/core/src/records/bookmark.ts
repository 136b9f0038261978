import type { z } from 'zod';
import { id, place, stamped } from './fields.ts';

export const bookmarkSchema = stamped.extend({ bookId: id, place });

export type Bookmark = z.infer<typeof bookmarkSchema>;
