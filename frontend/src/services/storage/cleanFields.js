import { cleanText } from '@/domain/text';

/** Makes typed text safe to hash and store. Blank text becomes `null`, which clears its field. */
export function cleanFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      typeof value === 'string' ? cleanText(value) || null : value,
    ]),
  );
}
