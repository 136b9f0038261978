import type { Place } from '@reader/pages';
import { router } from 'expo-router';

export const openBook = (bookId: string): void => router.navigate(`/read/${bookId}`);

export const editMetadata = (bookId: string): void => router.navigate(`/book/${bookId}/metadata`);

export const editContents = (bookId: string): void => router.navigate(`/book/${bookId}/contents`);

export const autoBuildContents = (bookId: string): void => router.navigate(`/book/${bookId}/contents?autoBuild=1`);

export const editSummary = (bookId: string): void => router.navigate(`/book/${bookId}/summary`);

export const openBookAt = (bookId: string, { sheet, x, y }: Place): void =>
  router.navigate(`/read/${bookId}?sheet=${sheet}&x=${x}&y=${y}`);
