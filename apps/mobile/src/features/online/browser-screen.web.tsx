export { NotFoundScreen as BrowserScreen } from '@/ui/not-found-screen';
