export { ShareScreen as default } from '@/features/storage/shares/share-screen';
