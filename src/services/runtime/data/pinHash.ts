import type { SecretsPort } from '@/services/ports';

export async function hashPin(pin: string, secrets: SecretsPort): Promise<string> {
  return secrets.sha256(`${await secrets.readSalt()}:${pin}`);
}

/** The salt and the hash cannot be saved together, so a salt that may be in use is never replaced. */
export async function hashNewPin(pin: string, secrets: SecretsPort): Promise<string> {
  if ((await secrets.readSalt()) === null) await secrets.writeSalt(secrets.randomId());
  return hashPin(pin, secrets);
}
