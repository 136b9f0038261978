export { MetadataScreen as default } from '@/features/editors/metadata-screen';
