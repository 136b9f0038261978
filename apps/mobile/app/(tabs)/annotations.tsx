export { HubScreen as default } from '@/features/annotations/hub/hub-screen';
