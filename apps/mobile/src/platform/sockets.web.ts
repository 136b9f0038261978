import type { Network } from '@reader/storage';

export const network: Network | null = null;
