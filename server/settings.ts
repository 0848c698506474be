import {existsSync} from 'node:fs';
import {z} from 'zod';
import {parseJson} from '../models/json';

type Environment = Record<string, string | undefined>;

export interface ServiceSettings {
  host: string;
  port: number;
  trustedProxies: string[];
  rateLimitPerMinute: number;
  maxConcurrentAnalyses: number;
  dailyAnalysisLimit: number;
}

export interface VisionSettings {
  baseUrl: string;
  model: string;
  apiKey?: string;
  extraFields: Record<string, unknown>;
}

const limit = z.coerce
  .number({error: 'must be a whole number, 1 or more'})
  .int()
  .min(1);

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be IP addresses or CIDR ranges, separated by commas',
});

const serviceSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number({error: 'must be a port number'})
    .int()
    .min(0)
    .max(65_535)
    .default(8787),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .pipe(z.array(addressOrRange))
    .default([]),
  RATE_LIMIT_PER_MINUTE: limit.default(20),
  MAX_CONCURRENT_ANALYSES: limit.default(64),
  DAILY_ANALYSIS_LIMIT: limit.default(5000),
});

const visionSchema = z.object({
  VISION_BASE_URL: z.url({
    protocol: /^https?$/,
    error:
      'must be the address of a Chat Completions API, such as http://127.0.0.1:8080/v1',
  }),
  VISION_MODEL: z.string({error: 'must name a vision model at that address'}),
  VISION_API_KEY: z.string().optional(),
  VISION_KEEPS_NO_PHOTOS: z
    .string({
      error:
        'must be true, to confirm that the model is self-hosted or has zero retention',
    })
    .regex(/^true$/i),
  VISION_EXTRA_FIELDS: z
    .string()
    .transform(parseJson)
    .pipe(z.looseObject({}, {error: 'must be a JSON object'}))
    .default({}),
});

/** A blank value counts as unset, as it is in a fresh copy of .env.example. */
function withoutBlanks(environment: Environment): Environment {
  return Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
}

function check<Values>(
  schema: z.ZodType<Values>,
  environment: Environment,
): Values {
  const values = withoutBlanks(environment);
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return name in values
      ? `  ${name} ${message}.`
      : `  ${name} is missing. It ${message}.`;
  });
  throw new Error(
    ['Check these settings (.env.example lists them all):', ...problems].join(
      '\n',
    ),
  );
}

/** Adds the working directory's .env to the environment, whose own values win. */
export function loadEnvFile(): void {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
}

/** Throws an error that names every setting to mend. */
export function readServiceSettings(environment: Environment): ServiceSettings {
  const values = check(serviceSchema, environment);
  return {
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUSTED_PROXIES,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    maxConcurrentAnalyses: values.MAX_CONCURRENT_ANALYSES,
    dailyAnalysisLimit: values.DAILY_ANALYSIS_LIMIT,
  };
}

/** Throws an error that names every setting to mend. */
export function readVisionSettings(environment: Environment): VisionSettings {
  const values = check(visionSchema, environment);
  return {
    baseUrl: values.VISION_BASE_URL,
    model: values.VISION_MODEL,
    apiKey: values.VISION_API_KEY,
    extraFields: values.VISION_EXTRA_FIELDS,
  };
}

/** True once any of them is set, so that half a configuration is reported, not ignored. */
export function hasVisionSettings(environment: Environment): boolean {
  const values = withoutBlanks(environment);
  return Object.keys(visionSchema.shape).some(name => name in values);
}
