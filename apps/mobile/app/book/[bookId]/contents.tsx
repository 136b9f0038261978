export { ContentsScreen as default } from '@/features/editors/contents-screen';
