import path from 'node:path';

export function fromRoot(...segments: string[]): string {
  return path.resolve(__dirname, '..', '..', ...segments);
}
