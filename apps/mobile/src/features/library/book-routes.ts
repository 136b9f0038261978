import { router } from 'expo-router';

export const openBook = (bookId: string): void => router.navigate(`/read/${bookId}`);

export const editMetadata = (bookId: string): void => router.navigate(`/book/${bookId}/metadata`);

export const editContents = (bookId: string): void => router.navigate(`/book/${bookId}/contents`);
