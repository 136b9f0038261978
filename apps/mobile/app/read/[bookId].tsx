export { ReadRoute as default } from '@/features/reader/read-route';
