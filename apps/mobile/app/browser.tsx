export { BrowserScreen as default } from '@/features/online/browser-screen';
