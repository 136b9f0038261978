import type { Generated, Kysely } from 'kysely';

/** Secrets, codes and tokens are stored only as hashes. */
export interface Tables {
  /** `told_to_all` is the latest arrival from before devices were listed. */
  library: { id: string; secret_hash: string; last_arrival: Generated<number>; told_to_all: Generated<number> };
  /** `told` is the latest arrival that the device can have heard of. */
  device: { library_id: string; id: string; told: number };
  authorization_code: {
    hash: string;
    library_id: string;
    expires_at: Date;
    redirect_uri: string;
    code_challenge: string;
    sealed_secret: string;
  };
  token: { hash: string; kind: 'access' | 'refresh'; library_id: string; expires_at: Date };
  /** `item` is JSON as text: the jsonb type refuses some characters that a note may hold. */
  record: { library_id: string; key: string; arrival: number; device: string; item: string };
  drive_file: { id: string; library_id: string; name: string; size: number; sha256: string; uploaded_at: Date };
}

export type Sql = Kysely<Tables>;
