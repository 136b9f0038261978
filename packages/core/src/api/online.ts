import { z } from 'zod';
import { metadataSchema } from '../records/catalogue.ts';
import { endpoint, noInput } from './endpoint.ts';

export const MAX_TRANSLATION_LENGTH = 5000;
export const MAX_ONLINE_QUERY_LENGTH = 300;

const language = z.string().max(20);
const query = z.string().trim().min(1).max(MAX_ONLINE_QUERY_LENGTH);

const languagePairSchema = z.object({ from: language, to: language });
export type LanguagePair = z.infer<typeof languagePairSchema>;

const foundMetadataSchema = metadataSchema.pick({
  title: true,
  authors: true,
  subjects: true,
  sequence: true,
  publisher: true,
  year: true,
  isbn: true,
  language: true,
});
export type FoundMetadata = z.infer<typeof foundMetadataSchema>;

const metadataQuerySchema = z.union([z.object({ isbn: query }), z.object({ title: query })]);
export type MetadataQuery = z.infer<typeof metadataQuerySchema>;

const webAddress = z.string().regex(/^https?:\/\//i);
export const foundBookSchema = z.object({
  title: z.string(),
  authors: z.array(z.string()),
  year: z.int().nullable(),
  /** Its page on the provider's site. */
  url: webAddress,
  /** The book itself, where the provider offers it. */
  fileUrl: webAddress.nullable(),
});
export type FoundBook = z.infer<typeof foundBookSchema>;

const providerSchema = z.enum(['preprints', 'books', 'web']);
export type BookProvider = z.infer<typeof providerSchema>;

export const onlineApi = {
  languagePairs: endpoint(
    'GET',
    '/online/languages',
    noInput,
    z.object({ pairs: z.array(languagePairSchema), names: z.record(z.string(), z.string()) }),
  ),
  translate: endpoint(
    'POST',
    '/online/translate',
    languagePairSchema.extend({ text: z.string().trim().min(1).max(MAX_TRANSLATION_LENGTH) }),
    z.object({ text: z.string() }),
  ),
  lookupMetadata: endpoint(
    'GET',
    '/online/metadata',
    metadataQuerySchema,
    z.object({ matches: z.array(foundMetadataSchema) }),
  ),
  searchBooks: endpoint(
    'GET',
    '/online/books',
    z.object({ provider: providerSchema, query }),
    z.object({ books: z.array(foundBookSchema) }),
  ),
};

export type TranslationLanguages = z.infer<typeof onlineApi.languagePairs.output>;

/** The online helpers, as the app sees them and as the backend provides them. */
export interface OnlineHelpers {
  languagePairs(): Promise<TranslationLanguages>;
  translate(text: string, from: string, to: string): Promise<string>;
  lookupMetadata(query: MetadataQuery): Promise<FoundMetadata[]>;
  searchBooks(provider: BookProvider, query: string): Promise<FoundBook[]>;
}
