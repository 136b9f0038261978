export const PNPM = 'npx -y pnpm@12.31.0';
