export { ContentServerScreen as default } from '@/features/storage/content-server/server-section';
