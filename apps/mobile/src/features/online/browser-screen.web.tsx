export { NotFoundScreen as BrowserScreen } from '@/features/shell/fallback-screens';
