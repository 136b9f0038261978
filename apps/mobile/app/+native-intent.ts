export { redirectSystemPath } from '@/features/import/opened-files';
