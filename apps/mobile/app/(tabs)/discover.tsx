export { DiscoverScreen as default } from '@/features/online/discover-screen';
