// Writes the app's API types and input limits from server/openapi.json.

import { readFileSync } from 'node:fs';

import generateTypes, { astToString } from 'openapi-typescript';

import { runScript } from './command';
import { writeGeneratedFile } from './generatedFile';

const OUTPUT_DIRECTORY = 'src/lib/api/generated';
const HEADER = '// Generated from server/openapi.json by `npm run generate`.\n\n';

interface BoundedSchema {
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

function renderLimits(schemas: Record<string, BoundedSchema>): string {
  const lines = Object.entries(schemas).flatMap(([name, schema]) => {
    const min = schema.minLength ?? schema.minimum ?? 0;
    const max = schema.maxLength ?? schema.maximum;
    return max === undefined ? [] : [`  ${name}: { min: ${min}, max: ${max} },\n`];
  });
  return `export const LIMITS = {\n${lines.join('')}} as const;\n`;
}

runScript(async () => {
  const source = readFileSync('server/openapi.json', 'utf8');
  const types = await generateTypes(source, { alphabetize: true, defaultNonNullable: false });
  const limits = renderLimits(JSON.parse(source).components.schemas);
  writeGeneratedFile(`${OUTPUT_DIRECTORY}/schema.d.ts`, HEADER + astToString(types));
  writeGeneratedFile(`${OUTPUT_DIRECTORY}/limits.ts`, HEADER + limits);
});
