export { ReadRoute as default } from '@/features/reading/read-route';
