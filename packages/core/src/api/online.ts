import { z } from 'zod';
import { metadataSchema } from '../records/catalogue.ts';
import { type CallEndpoint, endpoint, noInput } from './endpoint.ts';
import { languageSchema } from './language.ts';

export const MAX_TRANSLATION_LENGTH = 5000;
export const MAX_ONLINE_QUERY_LENGTH = 300;

const { code } = languageSchema.shape;
const query = z.string().trim().min(1).max(MAX_ONLINE_QUERY_LENGTH);

const languagePairSchema = z.object({ from: languageSchema, to: languageSchema });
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
  languagePairs: endpoint('GET', '/online/languages', noInput, z.object({ pairs: z.array(languagePairSchema) })),
  translate: endpoint(
    'POST',
    '/online/translate',
    z.object({ from: code, to: code, text: z.string().trim().min(1).max(MAX_TRANSLATION_LENGTH) }),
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

/** The online helpers, as the app sees them and as the backend provides them. */
export interface OnlineHelpers {
  languagePairs(): Promise<LanguagePair[]>;
  translate(text: string, from: string, to: string): Promise<string>;
  lookupMetadata(query: MetadataQuery): Promise<FoundMetadata[]>;
  searchBooks(provider: BookProvider, query: string): Promise<FoundBook[]>;
}

export const onlineHelpersOver = (call: CallEndpoint): OnlineHelpers => ({
  languagePairs: async () => (await call(onlineApi.languagePairs, {})).pairs,
  translate: async (text, from, to) => (await call(onlineApi.translate, { text, from, to })).text,
  lookupMetadata: async (query) => (await call(onlineApi.lookupMetadata, query)).matches,
  searchBooks: async (provider, query) => (await call(onlineApi.searchBooks, { provider, query })).books,
});
