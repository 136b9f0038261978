export { BrowserScreen as default } from '@/features/storage/browser/browser-screen';
