export interface InstanceEvents {
  /** Another instance has the library. `takeOver` asks it to let go. */
  onBlocked(takeOver: () => void): void;
  /** This instance is about to let go. If this rejects, it keeps the library. */
  beforeYielding(): Promise<void>;
}

/** Resolves once this is the only running instance, which on a phone it always is. */
export const becomeOnlyInstance: (events: InstanceEvents) => Promise<void> = async () => {};
