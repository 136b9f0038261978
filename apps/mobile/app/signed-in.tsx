export { SignedInScreen as default } from '@/features/sync/signed-in-screen';
