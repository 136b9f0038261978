/** Safari has neither function. expo-screen-orientation would "unlock" by locking to the natural way up. */
const orientation = screen.orientation as { lock?(to: string): Promise<void>; unlock?(): void } | undefined;

export async function lockRotation(to: 'portrait' | 'landscape'): Promise<void> {
  if (!orientation?.lock) throw new Error('This browser has no rotation lock');
  await orientation.lock(to);
}

export const unlockRotation = async (): Promise<void> => orientation?.unlock?.();
