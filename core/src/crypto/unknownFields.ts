// A later release may add fields at any depth of a stored value, and this one must write them back.
// Each opened object that had such fields holds them in one extra property, named after its format.
// Spreading the object or saving it as JSON keeps them, and they return only to that same format,
// so what was sealed for the studio cannot slip into a value that clients read.
import { DecryptionError } from './DecryptionError';

const PREFIX = 'unknown fields of ';

type Fields = Record<string, unknown>;

export interface Schema<Value> {
  parse(value: unknown): Value;
}

const hasFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** Visits each object that a schema gave, innermost first, with the object that it was made from. */
function eachObject(
  parsed: unknown,
  source: unknown,
  visit: (parsed: Fields, source: Fields) => void,
): void {
  if (!hasFields(parsed) || !hasFields(source) || parsed === source) return;
  if (Array.isArray(parsed)) {
    parsed.forEach((each, index) => eachObject(each, source[index], visit));
    return;
  }
  for (const name in parsed) eachObject(parsed[name], source[name], visit);
  visit(parsed, source);
}

/** Checks a stored value, and sets aside the fields that the schema does not name. */
export function fromStored<Value>(format: string, schema: Schema<Value>, stored: unknown): Value {
  const value = schema.parse(stored);
  eachObject(value, stored, (known, all) => {
    const names = Object.keys(all).filter((name) => !(name in known));
    if (names.length === 0) return;
    known[PREFIX + format] = Object.fromEntries(names.map((name) => [name, all[name]]));
  });
  return value;
}

/** What to store: the fields that the schema names and those that were set aside, and no others. */
export function toStored<Value>(format: string, schema: Schema<Value>, value: unknown): unknown {
  const stored = schema.parse(value);
  eachObject(stored, value, (known, given) => {
    for (const [name, field] of Object.entries(given[PREFIX + format] ?? {})) {
      if (!(name in known)) known[name] = field;
    }
  });
  return stored;
}

/** To spread into an object that is built afresh in place of an opened one. */
export function unknownFieldsOf(opened: object | null | undefined): object {
  return Object.fromEntries(
    Object.entries(opened ?? {}).filter(([name]) => name.startsWith(PREFIX)),
  );
}

/** The same for a value that is about to be replaced whole. One that is damaged has none. */
export function unknownFieldsOfStored(opening: Promise<object | null>): Promise<object> {
  return opening.then(unknownFieldsOf, (error: unknown) => {
    if (error instanceof DecryptionError) return {};
    throw error;
  });
}
