import {analysisRequestSchema, type AnalysisRequest} from '../models/request';
import {ServiceError} from './errors';
import {parseJson} from '../models/json';

/** A text part. Its value is already parsed if it came as application/json. */
export interface Field {
  name: string;
  value: unknown;
}

type FieldName = keyof AnalysisRequest;

const fieldNames = analysisRequestSchema.keyof().options;
const listFields: FieldName[] = ['userFuels', 'symptoms'];

function badField(message: string): ServiceError {
  return new ServiceError('bad_field', {message});
}

/** An unknown name is refused: ignoring a misspelled `symptoms` would drop a warning. */
function readName({name}: Field): FieldName {
  const wanted = name.trim().toLowerCase();
  const known = fieldNames.find(each => each.toLowerCase() === wanted);
  if (!known) {
    throw badField(
      `There is no text field “${name}”. The text fields are ${fieldNames.join(', ')}.`,
    );
  }
  return known;
}

/** Reads JSON or a bare word. Every value is an enum, so spaces and capitals mean nothing. */
function readValue({value}: Field): unknown {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  const tidy = text
    .toLowerCase()
    .replace(/\b\s+\b/g, '_')
    .replace(/\s/g, '');
  const json = parseJson(tidy);
  return json === undefined ? tidy : json;
}

export function readFields(fields: Field[]): AnalysisRequest {
  const values: Partial<Record<FieldName, unknown>> = {};
  for (const field of fields) {
    const name = readName(field);
    const value = readValue(field);
    if (value === '' || value === null) {
      continue;
    }
    if (listFields.includes(name)) {
      values[name] = [values[name] ?? [], value].flat();
    } else if (name in values) {
      throw badField(`The ${name} field was sent twice.`);
    } else {
      values[name] = value;
    }
  }

  const result = analysisRequestSchema.safeParse(values);
  if (!result.success) {
    const problems = result.error.issues.map(({path, message}) => {
      const name = String(path[0]);
      return name in values
        ? `The ${name} field is wrong. ${message}.`
        : `The ${name} field is missing.`;
    });
    throw badField([...new Set(problems)].join(' '));
  }
  return result.data;
}
